import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { useColors } from '../../themes/theme';
import { getMaxFontScale, textStyles, type TextVariant } from '../../themes/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
