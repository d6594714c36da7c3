import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../utils/plan-geometry';

/** A view's size, which is zero until its first layout, and the `onLayout` handler that sets it. */
export function useViewportSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen measures as empty. Ignoring that keeps its plan mounted, with its zoom.
    if (width > 0 && (width !== size.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}
