import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import {
  PIN_RADIUS_RATIO,
  PIN_STROKE_RATIO,
  pinStyles,
  type PinVariant,
} from '../../themes/pin-styles';
import { MAX_PIN_DIAMETER } from '../../utils/pin-geometry';
import { buildGlyphShape } from '../../utils/pin-paths';

interface PinIconProps {
  variant: PinVariant;
  size?: number;
}

export function PinIcon({ variant, size = MAX_PIN_DIAMETER }: PinIconProps): ReactElement {
  const { fill, stroke, glyph } = pinStyles[variant];
  const center = size / 2;
  const radius = size * PIN_RADIUS_RATIO;

  return (
    <Svg width={size} height={size}>
      <G
        stroke={stroke}
        strokeWidth={size * PIN_STROKE_RATIO}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={center} cy={center} r={radius} fill={fill} />
        {glyph && <Path d={`M${center} ${center}${buildGlyphShape(glyph, radius)}`} fill="none" />}
      </G>
    </Svg>
  );
}
