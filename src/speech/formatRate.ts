export function formatRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}
