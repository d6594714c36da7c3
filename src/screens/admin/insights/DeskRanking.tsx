import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Divider } from '../../../components/lists/Divider';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { DeskRankingRow } from './DeskRankingRow';

const RANKINGS = ['mostUsedDesks', 'leastUsedDesks'] as const;

type Ranking = (typeof RANKINGS)[number];

interface DeskRankingProps {
  report: Schema<'OccupancyReport'>;
  hasFloorNames: boolean;
  onPressDesk(desk: Schema<'DeskOccupancy'>): void;
}

export function DeskRanking({
  report,
  hasFloorNames,
  onPressDesk,
}: DeskRankingProps): ReactElement {
  const { t } = useTranslation();
  const [ranking, setRanking] = useState<Ranking>('mostUsedDesks');

  return (
    <>
      <SegmentedControl<Ranking>
        options={RANKINGS.map(value => ({ value, label: t(`insights.ranking.${value}`) }))}
        value={ranking}
        onChange={setRanking}
      />
      <View style={styles.rows}>
        {report[ranking].map((desk, index) => (
          <Fragment key={desk.id}>
            {index > 0 && <Divider />}
            <DeskRankingRow
              desk={desk}
              hasFloorName={hasFloorNames}
              onPress={() => onPressDesk(desk)}
            />
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.xs },
});
