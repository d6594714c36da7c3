import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Globe from 'lucide-react-native/icons/globe';
import Timer from 'lucide-react-native/icons/timer';
import { t } from '../../../i18n/i18n';
import type { Tone } from '../../../themes/colors';
import type { Schema } from '../../../types/api';
import { formatTimezone } from './timezones';

type AdminSettings = Schema<'AdminSettings'>;
type SettingsUpdate = Schema<'SettingsUpdate'>;

interface SettingsWarning {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  detail: string;
}

/** Returns only the edited fields, so that saving keeps another administrator's changes. */
export function getSettingsChanges(saved: AdminSettings, edited: AdminSettings): SettingsUpdate {
  const savedValues: Record<string, unknown> = saved;
  return Object.entries(edited)
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[name]))
    .reduce((changes, [name, value]) => ({ ...changes, [name]: value }), {});
}

/** Describes what `changes` would do to existing bookings, most serious first. */
export function listSettingsWarnings(changes: SettingsUpdate): SettingsWarning[] {
  const warnings: SettingsWarning[] = [];
  if (changes.retentionDays) {
    warnings.push({
      tone: 'danger',
      icon: Eraser,
      message: t('adminOffice.settings.warnings.retention'),
      detail: t('adminOffice.settings.warnings.retentionDetail', { count: changes.retentionDays }),
    });
  }
  if (changes.timezone) {
    const timezone = formatTimezone(changes.timezone);
    warnings.push({
      tone: 'warning',
      icon: Globe,
      message: t('adminOffice.settings.warnings.timezone'),
      detail: t('adminOffice.settings.warnings.timezoneDetail', { timezone }),
    });
  }
  if ('checkInBeforeMin' in changes || 'checkInAfterMin' in changes) {
    warnings.push({
      tone: 'warning',
      icon: Timer,
      message: t('adminOffice.settings.warnings.checkIn'),
      detail: t('adminOffice.settings.warnings.checkInDetail'),
    });
  }
  return warnings;
}
