export function timezoneName(zone: string): string {
  return zone.replaceAll('_', ' ');
}
