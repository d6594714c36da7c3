import { t } from '../../../i18n/i18n';
import { HEAT_VARIANTS, type PinVariant } from '../../../themes/pin-styles';

const BAND_WIDTH = 100 / HEAT_VARIANTS.length;

/** Inclusive percentage ranges: 0–20, 21–40 and so on. */
export const HEAT_BANDS = HEAT_VARIANTS.map((variant, index) => ({
  variant,
  from: index === 0 ? 0 : index * BAND_WIDTH + 1,
  to: (index + 1) * BAND_WIDTH,
}));

function convertToPercentage(rate: number): number {
  return Math.round(rate * 100);
}

export function formatRate(rate: number | null): string {
  return rate === null
    ? t('insights.noRate')
    : t('insights.percentage', { value: convertToPercentage(rate) });
}

/** Rounds first, so that a desk's colour agrees with its displayed percentage. */
export function getHeatVariant(rate: number): PinVariant {
  const percentage = convertToPercentage(rate);
  return HEAT_BANDS.find(band => percentage <= band.to)?.variant ?? 'heat5';
}
