import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../../themes/colors';

const GRADIENT_STOPS = [
  { offset: 0, stopOpacity: 0.8 },
  { offset: 0.25, stopOpacity: 0.6 },
  { offset: 0.38, stopOpacity: 0.05 },
  { offset: 1, stopOpacity: 0.6 },
];

/** Darkens the camera image behind the text, so that it is legible over a white desk. */
export function CameraScrim(): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="cameraScrim" x1={0} y1={0} x2={0} y2={1}>
          {GRADIENT_STOPS.map(stop => (
            <Stop key={stop.offset} stopColor={darkColors.background} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraScrim)" />
    </Svg>
  );
}
