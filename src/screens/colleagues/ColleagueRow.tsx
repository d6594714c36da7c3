import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FavoriteButton } from '../../components/buttons/FavoriteButton';
import { Avatar } from '../../components/lists/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { useToggleFavoriteColleague } from '../../hooks/useColleagues';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../themes/dimensions';
import type { Schema } from '../../types/api';

const MIN_WIDTH_FOR_AVATAR = 350;

interface ColleagueRowProps {
  colleague: Schema<'ColleagueWithBookings'>;
  isBookable: boolean;
  onSitNearby(): void;
}

export function ColleagueRow({
  colleague,
  isBookable,
  onSitNearby,
}: ColleagueRowProps): ReactElement {
  const { name, isFavorite, bookings } = colleague;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const toggleFavorite = useToggleFavoriteColleague();
  const deskNames = new Set(bookings.map(booking => `${booking.floorName} · ${booking.deskLabel}`));

  return (
    <ListRow
      title={name}
      titleVariant="bodyStrong"
      subtitle={[...deskNames].join(', ')}
      leading={width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={name} />}
      trailing={
        <View style={styles.actions}>
          {isBookable && (
            <Button
              variant={isFavorite ? 'primary' : 'link'}
              size="small"
              label={t('colleagues.sitNearby')}
              accessibilityLabel={t('colleagues.sitNear', { name })}
              onPress={onSitNearby}
              style={styles.button}
            />
          )}
          <FavoriteButton
            name={name}
            isFavorite={isFavorite}
            isDisabled={!isOnline || toggleFavorite.isPending}
            onPress={() => toggleFavorite.mutate(colleague)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '58%',
    marginRight: -spacing.sm,
  },
  button: { flexShrink: 1 },
});
