import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { Avatar } from '../../../components/lists/Avatar';
import { Typography } from '../../../components/typography/Typography';
import { useColleagueBookings } from '../../../hooks/useColleagues';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { radius, sizes, spacing } from '../../../themes/dimensions';
import { createThemedStyles } from '../../../themes/theme';

const MAX_AVATAR_COUNT = 2;

interface ColleagueAvatarsProps {
  locationId: string;
  date: string;
}

export function ColleagueAvatars({ locationId, date }: ColleagueAvatarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data, refetch } = useColleagueBookings({ locationId, date, search: '' });
  useRefetchOnFocus(refetch);
  const { items = [], totalCount = 0 } = data?.pages[0] ?? {};
  const label = t('colleagues.button', { count: totalCount });
  const openColleagues = (): void => navigation.navigate('Colleagues', { date });

  if (totalCount === 0) {
    return (
      <IconButton
        variant="filled"
        icon={UsersRound}
        accessibilityLabel={label}
        onPress={openColleagues}
      />
    );
  }
  return (
    <Touchable aria-label={label} onPress={openColleagues} style={styles.stack}>
      {items.slice(0, MAX_AVATAR_COUNT).map(({ id, name }) => (
        <View key={id} style={styles.ring}>
          <Avatar name={name} size="small" />
        </View>
      ))}
      {totalCount > MAX_AVATAR_COUNT && (
        <View style={[styles.ring, styles.remainder]}>
          <Typography variant="captionStrong" color="primaryText" allowFontScaling={false}>
            +{totalCount - MAX_AVATAR_COUNT}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  ring: {
    marginLeft: -6,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
  },
  remainder: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
}));
