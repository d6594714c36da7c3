import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/dimensions';
import { Card } from '../lists/Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const ROW_COUNT = 4;

export function SkeletonList(): ReactElement {
  return (
    <SkeletonGroup>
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
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 48, height: 48 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '55%', height: 14 },
  subtitle: { width: '85%', height: 12 },
  badge: { width: 56, height: 22 },
});
