import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../../themes/colors';
import { radius } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { getInitials } from '../../utils/initials';
import { Typography } from '../typography/Typography';

const TONES: Tone[] = ['info', 'warning', 'success', 'danger'];

const SIZES = {
  small: { diameter: 30, textVariant: 'captionStrong' },
  medium: { diameter: 40, textVariant: 'labelStrong' },
  large: { diameter: 64, textVariant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  /** Defaults to a tone derived from `name`, so that a person keeps one colour. */
  tone?: Tone;
}

export function Avatar({
  name,
  size = 'medium',
  tone = deriveTone(name),
}: AvatarProps): ReactElement {
  const colors = useColors();
  const { diameter, textVariant } = SIZES[size];
  const { foreground, background } = toneColors[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Typography variant={textVariant} color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}

function deriveTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'success';
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
