import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/dimensions';
import { Typography } from '../typography/Typography';
import { Avatar } from './Avatar';
import { Card } from './Card';

interface PersonCardProps {
  name: string;
  detail: string;
  badge: ReactNode;
  onPress(): void;
}

export function PersonCard({ name, detail, badge, onPress }: PersonCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={name} />
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <Typography variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {name}
          </Typography>
          {badge}
        </View>
        <Typography variant="detail" color="textMuted" numberOfLines={1}>
          {detail}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: spacing.xl },
  fill: { flex: 1 },
});
