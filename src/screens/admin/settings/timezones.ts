import moment from 'moment-timezone';
import { matchesSearch } from '../../../utils/desk-filters';

// moment.tz.names() would add obsolete aliases, and abbreviations that the server refuses.
const COUNTRY_TIMEZONES = moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code));
const TIMEZONES = [...new Set([...COUNTRY_TIMEZONES, 'UTC'])].sort();

export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

export function formatUtcOffset(timezone: string, timestampMs: number): string {
  return moment.tz(timestampMs, timezone).format('[UTC]Z');
}

/** Returns the timezones whose name contains every word of `search`, `selectedTimezone` first. */
export function searchTimezones(search: string, selectedTimezone: string): string[] {
  const words = search.split(/\s+/);
  return [...new Set([selectedTimezone, ...TIMEZONES])].filter(timezone =>
    words.every(word => matchesSearch([timezone], word)),
  );
}
