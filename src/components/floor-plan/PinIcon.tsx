import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  PIN_RADIUS_RATIO,
  PIN_STROKE_RATIO,
  pinStyles,
  type PinVariant,
} from '../../themes/pin-styles';
import { MAX_PIN_DIAMETER } from '../../utils/pin-geometry';
import { buildPinShape } from '../../utils/pin-paths';

interface PinIconProps {
  variant: PinVariant;
  size?: number;
}

export function PinIcon({ variant, size = MAX_PIN_DIAMETER }: PinIconProps): ReactElement {
  const { fill, stroke, glyph } = pinStyles[variant];
  const center = size / 2;

  return (
    <Svg width={size} height={size}>
      <Path
        d={`M${center} ${center}${buildPinShape(size * PIN_RADIUS_RATIO, glyph)}`}
        fill={fill}
        stroke={stroke}
        strokeWidth={size * PIN_STROKE_RATIO}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
