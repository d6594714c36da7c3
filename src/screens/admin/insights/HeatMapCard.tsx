import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlanThumbnail } from '../../../components/floor-plan/PlanThumbnail';
import { Card } from '../../../components/lists/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';

interface HeatMapCardProps {
  floor: Schema<'Floor'>;
  onPress(): void;
}

export function HeatMapCard({ floor, onPress }: HeatMapCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        leading={<PlanThumbnail url={floor.planThumbnailUrl} />}
        title={t('insights.heatMap.title')}
        titleVariant="bodyStrong"
        subtitle={t('insights.heatMap.description')}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
