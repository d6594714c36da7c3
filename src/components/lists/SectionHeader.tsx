import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/dimensions';
import { Typography } from '../typography/Typography';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Typography role="heading" variant="detail" color="textMuted" style={styles.title}>
        {title}
      </Typography>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
});
