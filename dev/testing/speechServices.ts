export function createSpeechServices() {
  return {};
}
