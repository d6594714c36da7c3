import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/lists/Card';
import { Divider } from '../../../components/lists/Divider';
import { Typography } from '../../../components/typography/Typography';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { convertToWallClock } from '../../../utils/calendar-dates';
import { formatDate } from '../../../utils/date-formats';

interface FailedEmailCardProps {
  email: Schema<'FailedEmail'>;
}

export function FailedEmailCard({ email }: FailedEmailCardProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSettings();
  const { formatTime } = useTimeFormats();
  const { date, time } = convertToWallClock(email.createdAt, timezone);
  const attempts = t('adminOffice.failedEmails.attemptCount', { count: email.attemptCount });

  return (
    <Card style={styles.card}>
      <View>
        <Typography variant="bodyStrong">
          {t(`adminOffice.failedEmails.types.${email.type}`)}
        </Typography>
        <Typography selectable variant="detail">
          {email.recipient}
        </Typography>
        <Typography variant="detail" color="textMuted">
          {`${formatDate(date, 'short')}, ${formatTime(time)} · ${attempts}`}
        </Typography>
      </View>
      <Divider />
      <Typography selectable variant="caption" color="danger">
        {email.lastError}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
