import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { darkColors } from '../../themes/colors';
import { sizes } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { Touchable } from './Touchable';

interface FavoriteButtonProps {
  /** The desk's or the colleague's name, for screen readers. */
  name: string;
  isFavorite: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function FavoriteButton({
  name,
  isFavorite,
  isDisabled,
  onPress,
}: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Touchable
      aria-label={t(isFavorite ? 'deskSelection.removeFavorite' : 'deskSelection.addFavorite', {
        name,
      })}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Star
        size={sizes.icon}
        color={isFavorite ? colors.warning : colors.textMuted}
        fill={isFavorite ? darkColors.warning : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
