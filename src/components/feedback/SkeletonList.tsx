import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/dimensions';
import { Card } from '../lists/Card';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 4;

export function SkeletonList(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton style={styles.tile} />
          <View style={styles.lines}>
            <Skeleton style={styles.title} />
            <Skeleton style={styles.subtitle} />
          </View>
          <Skeleton style={styles.badge} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 48, height: 48 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '55%', height: 14 },
  subtitle: { width: '85%', height: 12 },
  badge: { width: 56, height: 22 },
});
