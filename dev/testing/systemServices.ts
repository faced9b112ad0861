export function createSystemServices() {
  return {};
}
