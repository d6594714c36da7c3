import MapIcon from 'lucide-react-native/icons/map';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Divider } from '../../../components/lists/Divider';
import { ListRow } from '../../../components/lists/ListRow';
import type { Schema } from '../../../types/api';
import { DeskRankingRow } from './DeskRankingRow';

const RANKINGS = ['mostUsedDesks', 'leastUsedDesks'] as const;

interface DeskRankingProps {
  report: Schema<'OccupancyReport'>;
  onOpenHeatMap(target: { floorId: string; deskId?: string }): void;
}

export function DeskRanking({ report, onOpenHeatMap }: DeskRankingProps): ReactElement {
  const { t } = useTranslation();
  const [ranking, setRanking] = useState<(typeof RANKINGS)[number]>('mostUsedDesks');
  const [mostUsedDesk] = report.mostUsedDesks;
  const isFloorReport = report.floorDesks.length > 0;

  return (
    <>
      <SegmentedControl
        options={RANKINGS.map(value => ({ value, label: t(`insights.ranking.${value}`) }))}
        value={ranking}
        onChange={value => setRanking(value)}
      />
      {report[ranking].map(desk => (
        <Fragment key={desk.id}>
          <DeskRankingRow
            desk={desk}
            hasFloorName={!isFloorReport}
            onPress={() => onOpenHeatMap({ floorId: desk.floorId, deskId: desk.id })}
          />
          <Divider />
        </Fragment>
      ))}
      {mostUsedDesk && (
        <ListRow
          icon={MapIcon}
          title={t('insights.heatMap.open')}
          hasChevron
          onPress={() => onOpenHeatMap({ floorId: mostUsedDesk.floorId })}
        />
      )}
    </>
  );
}
