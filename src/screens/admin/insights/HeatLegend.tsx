import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/typography/Typography';
import { radius, spacing } from '../../../themes/dimensions';
import { pinStyles } from '../../../themes/pin-styles';
import { createThemedStyles } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { Schema } from '../../../types/api';
import { getHeatVariant, HEAT_BANDS } from './rates';

const FITTED_TEXT = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
};

interface HeatLegendProps {
  desks: Schema<'DeskOccupancy'>[];
}

/** Each band's colour, percentage range and desk count. */
export function HeatLegend({ desks }: HeatLegendProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const deskVariants = desks.map(desk => getHeatVariant(desk.occupiedRate));

  return (
    <View style={styles.legend}>
      {HEAT_BANDS.map(({ variant, from, to }) => {
        const range = t('insights.percentageRange', { from, to });
        const count = deskVariants.filter(deskVariant => deskVariant === variant).length;
        const deskCount = t('common.deskCount', { count });
        return (
          <View
            key={variant}
            accessible
            role="img"
            aria-label={`${range}: ${deskCount}`}
            style={styles.band}
          >
            <View style={[styles.swatch, { backgroundColor: pinStyles[variant].fill }]} />
            <Typography {...FITTED_TEXT} variant="tab">
              {range}
            </Typography>
            <Typography {...FITTED_TEXT} variant="tab" color="textMuted" style={styles.count}>
              {deskCount}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  count: { letterSpacing: -0.4 },
  band: { flex: 1, alignItems: 'center' },
  swatch: {
    alignSelf: 'stretch',
    height: spacing.md,
    marginHorizontal: spacing.xs,
    marginBottom: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.primaryText,
    borderRadius: radius.pill,
  },
}));
