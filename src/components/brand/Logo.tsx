import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../../themes/colors';

const { primary, onPrimary } = lightColors;

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Path
        d="M48 15c-15 0-26.5 11.4-26.5 26.2 0 16.7 17.7 32.6 24 38.3a3.7 3.7 0 0 0 5 0c6.3-5.7 24-21.6 24-38.3C74.5 26.4 63 15 48 15z"
        fill={onPrimary}
      />
      <Path
        d="M33 45h30M37.5 45v10M58.5 45v10M48 39v6"
        stroke={primary}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
      <Rect x={39.5} y={27.5} width={17} height={12} rx={2.5} fill={primary} />
    </Svg>
  );
}
