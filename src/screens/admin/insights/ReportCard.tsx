import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/lists/Card';
import { Typography } from '../../../components/typography/Typography';
import { sizes, spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import type { Metric } from './MetricSheet';

interface ReportCardProps {
  metric: Metric;
  children: ReactNode;
  onExplain(metric: Metric): void;
}

export function ReportCard({ metric, children, onExplain }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t(`insights.metrics.${metric}.title`);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('insights.explain', { title })}
        onPress={() => onExplain(metric)}
        style={styles.header}
      >
        <Typography variant="bodyStrong" style={styles.title}>
          {title}
        </Typography>
        <Info size={sizes.iconSmall} color={colors.textMuted} />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.row },
  title: { flex: 1 },
});
