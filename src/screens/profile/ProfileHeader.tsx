import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/lists/Avatar';
import { Typography } from '../../components/typography/Typography';
import { spacing } from '../../themes/dimensions';
import type { Schema } from '../../types/api';

interface ProfileHeaderProps {
  user: Schema<'User'>;
}

export function ProfileHeader({ user }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Avatar name={user.name} size="large" tone="success" />
      <View style={styles.titles}>
        <Typography variant="title">{user.name}</Typography>
        <Typography variant="detail" color="textMuted">
          {t(`profile.roles.${user.role}`)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
});
