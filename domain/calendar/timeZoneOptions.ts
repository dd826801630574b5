const US_ZONE_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
  'Pacific/Guam': 'Guam',
  'Pacific/Pago_Pago': 'Samoa',
};

/** "Eastern" for a main US zone; otherwise the city in the IANA name, such as "Mexico City". */
export function getTimeZoneName(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return US_ZONE_NAMES[timeZone] ?? city;
}

/** Lists the main US zones, followed by each of `extraTimeZones` that is not among them. */
export function listTimeZoneOptions(
  extraTimeZones: readonly string[],
): { value: string; label: string }[] {
  const timeZones = new Set([...Object.keys(US_ZONE_NAMES), ...extraTimeZones]);
  return [...timeZones].map((timeZone) => ({ value: timeZone, label: getTimeZoneName(timeZone) }));
}
