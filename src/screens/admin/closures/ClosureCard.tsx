import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/lists/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/typography/Typography';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radius, spacing } from '../../../themes/dimensions';
import { createThemedStyles } from '../../../themes/theme';
import { parseDate } from '../../../utils/calendar-dates';
import { formatDate } from '../../../utils/date-formats';
import { formatDateRange } from '../../../utils/date-ranges';
import type { Closure } from './closure-periods';

const TILE_SIZE = 52;

interface ClosureCardProps {
  closure: Closure;
  onRemove?(): void;
}

export function ClosureCard({ closure, onRemove }: ClosureCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const dates = formatDateRange(closure);

  return (
    <Card style={styles.card}>
      <ListRow
        title={closure.reason}
        titleVariant="bodyStrong"
        subtitle={dates}
        leading={
          <View aria-hidden style={styles.tile}>
            <Typography variant="captionStrong" color="warning" allowFontScaling={false}>
              {parseDate(closure.startDate).format('MMM')}
            </Typography>
            <Typography variant="title" color="warning" allowFontScaling={false}>
              {formatDate(closure.startDate, 'day')}
            </Typography>
          </View>
        }
        trailing={
          onRemove && (
            <IconButton
              icon={Trash}
              color="textMuted"
              accessibilityLabel={t('adminOffice.closures.remove', {
                reason: closure.reason,
                dates,
              })}
              isDisabled={!isOnline}
              onPress={onRemove}
            />
          )
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.xs, paddingLeft: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.warningTint,
  },
}));
