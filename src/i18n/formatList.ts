/** "Pool · Épée · 2 min". Absent parts are skipped. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
