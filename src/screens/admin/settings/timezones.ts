import moment from 'moment-timezone';

// moment.tz.names() would add obsolete aliases, and abbreviations that the server refuses.
const COUNTRY_TIMEZONES = moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code));
const TIMEZONES = [...new Set([...COUNTRY_TIMEZONES, 'UTC'])].sort();
const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

export function formatUtcOffset(timezone: string, timestampMs: number): string {
  return moment.tz(timestampMs, timezone).format('[UTC]Z');
}

function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns the timezones whose name contains every word of `search`, `selectedTimezone` first. */
export function searchTimezones(search: string, selectedTimezone: string): string[] {
  const words = foldText(search).split(/\s+/);
  return [...new Set([selectedTimezone, ...TIMEZONES])].filter(timezone =>
    words.every(word => timezone.toLowerCase().includes(word)),
  );
}
