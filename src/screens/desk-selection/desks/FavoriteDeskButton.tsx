import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FavoriteButton } from '../../../components/buttons/FavoriteButton';
import { useDeskPreferences, useSetFavoriteDesk } from '../../../hooks/useDeskPreferences';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { FloorDesk } from '../../../types/floor-desk';

interface FavoriteDeskButtonProps {
  desk: FloorDesk;
}

export function FavoriteDeskButton({ desk }: FavoriteDeskButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFavorite = useDeskPreferences().data?.favoriteDeskIds.includes(desk.id) ?? false;
  const { mutate, isPending } = useSetFavoriteDesk();

  return (
    <FavoriteButton
      name={t('common.deskName', { label: desk.label })}
      isFavorite={isFavorite}
      isDisabled={!isOnline || isPending}
      onPress={() => mutate({ deskId: desk.id, isFavorite: !isFavorite })}
    />
  );
}
