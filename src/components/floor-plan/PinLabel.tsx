import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { lightColors } from '../../themes/colors';
import { spacing } from '../../themes/dimensions';
import { fontFamilies } from '../../themes/typography';
import { LABEL_LINE_HEIGHT_RATIO, MAX_LABEL_FONT_SIZE } from '../../utils/label-geometry';
import type { Point } from '../../utils/plan-geometry';

interface PinLabelProps {
  label: string;
  pinPosition: Point;
  pinDiameter: number;
  maxWidth: number;
  fontSize?: number;
}

export function PinLabel({
  label,
  pinPosition,
  pinDiameter,
  maxWidth,
  fontSize = MAX_LABEL_FONT_SIZE,
}: PinLabelProps): ReactElement {
  const left = pinPosition.x - maxWidth / 2;
  const top = pinPosition.y + pinDiameter / 2;

  return (
    <View style={[styles.container, { left, top, width: maxWidth }]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={[styles.label, { fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT_RATIO }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'center' },
  label: {
    paddingHorizontal: 2,
    borderRadius: spacing.xs,
    backgroundColor: 'rgba(255, 255, 255, 0.85)',
    color: lightColors.text,
    fontFamily: fontFamilies.semiBold,
  },
});
