export function formatTime(time: number, language: string): string {
  return new Date(time).toLocaleTimeString(language, { hour: 'numeric', minute: '2-digit' });
}
