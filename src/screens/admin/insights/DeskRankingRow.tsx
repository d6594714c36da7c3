import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Typography } from '../../../components/typography/Typography';
import { sizes, spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { formatRate } from './rates';

const RATE_WIDTH = 36;

interface DeskRankingRowProps {
  desk: Schema<'DeskOccupancy'>;
  hasFloorName: boolean;
  onPress(): void;
}

export function DeskRankingRow({ desk, hasFloorName, onPress }: DeskRankingRowProps): ReactElement {
  const { t } = useTranslation();
  const deskName = t('common.deskName', { label: desk.label });
  const floorName = `${desk.floorName} · ${desk.locationName}`;
  const rate = formatRate(desk.occupiedRate);

  return (
    <Touchable
      aria-label={`${deskName}, ${floorName}: ${rate}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={hasFloorName ? styles.wideName : styles.name}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {desk.label}
        </Typography>
        {hasFloorName && (
          <Typography variant="caption" color="textMuted" numberOfLines={1}>
            {floorName}
          </Typography>
        )}
      </View>
      <View aria-hidden style={styles.bar}>
        <ProgressBar fraction={desk.occupiedRate} accessibilityLabel={deskName} />
      </View>
      <Typography variant="label" align="right" style={styles.rate}>
        {rate}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  name: { minWidth: '20%', maxWidth: '50%' },
  wideName: { width: '54%' },
  bar: { flex: 1 },
  rate: { minWidth: RATE_WIDTH },
});
