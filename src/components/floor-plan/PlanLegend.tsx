import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PinVariant } from '../../themes/pin-styles';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../typography/Typography';
import { PinIcon } from './PinIcon';

const ICON_SIZE = 14;

interface PlanLegendProps {
  entries: { variant: PinVariant; label: string }[];
}

export function PlanLegend({ entries }: PlanLegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ variant, label }) => (
        <View key={variant} style={styles.entry}>
          <PinIcon variant={variant} size={ICON_SIZE} />
          <Typography
            variant="tab"
            color="textMuted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
