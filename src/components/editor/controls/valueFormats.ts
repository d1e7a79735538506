export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatDegrees(degrees: number): string {
  return `${Math.round(degrees)}°`;
}
