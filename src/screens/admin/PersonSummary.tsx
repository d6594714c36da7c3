import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/lists/Avatar';
import { Typography } from '../../components/typography/Typography';
import { spacing } from '../../themes/dimensions';

interface PersonSummaryProps {
  name: string;
  detail: string | null;
  badge: ReactNode;
}

/** The top of a sheet about one person. Nothing is truncated, unlike in a `PersonCard`. */
export function PersonSummary({ name, detail, badge }: PersonSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <Avatar name={name} size="large" />
      <View style={styles.text}>
        <Typography role="heading" variant="title" align="center">
          {name}
        </Typography>
        {detail !== null && (
          <Typography selectable variant="detail" color="textMuted" align="center">
            {detail}
          </Typography>
        )}
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  text: { alignSelf: 'stretch' },
});
