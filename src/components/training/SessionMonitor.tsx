export function SessionMonitor(): null {
  return null;
}
