export function BoutMonitor(): null {
  return null;
}
