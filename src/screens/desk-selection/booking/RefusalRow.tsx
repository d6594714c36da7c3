import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow';
import { getErrorCodeMessage } from '../../../services/http/error-messages';
import { radius, sizes } from '../../../themes/dimensions';
import { createThemedStyles, useColors } from '../../../themes/theme';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';

interface RefusalRowProps {
  result: Schema<'BookingResult'>;
  deskLabel: string;
}

export function RefusalRow({ result: { date, error }, deskLabel }: RefusalRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <ListRow
      title={`${deskLabel} · ${formatDate(date, 'medium')}`}
      titleVariant="bodyStrong"
      subtitle={error ? getErrorCodeMessage(error.code) : undefined}
      leading={
        <View style={styles.icon}>
          <X size={sizes.iconSmall} color={colors.danger} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  icon: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.dangerTint },
}));
