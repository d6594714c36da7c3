import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import {
  clampTransform,
  zoomAbout,
  type PlanLayout,
  type PlanTransform,
  type Point,
} from '../../utils/plan-geometry';
import type { PanMomentum } from './usePanMomentum';
import type { PinDrag } from './usePinDrag';
import type { CameraValues } from './usePlanCamera';

function readTransform({ scale, x, y }: CameraValues, layout: PlanLayout): PlanTransform {
  'worklet';
  return clampTransform({ scale: scale.get(), x: x.get(), y: y.get() }, layout);
}

function getCentroid(touches: Point[]): Point {
  'worklet';
  return {
    x: touches.reduce((sum, touch) => sum + touch.x, 0) / touches.length,
    y: touches.reduce((sum, touch) => sum + touch.y, 0) / touches.length,
  };
}

function createPinchGesture(camera: CameraValues, layout: PlanLayout): PinchGesture {
  const { scale, x, y, focalPoint, activeGestureCount } = camera;

  // Touches are relative to the view on every platform, which `focalX` and `focalY` are not.
  return Gesture.Pinch()
    .withTestId('plan-pinch')
    .onTouchesMove(({ allTouches }) => focalPoint.set(getCentroid(allTouches)))
    .onStart(() => activeGestureCount.set(activeGestureCount.get() + 1))
    .onChange(({ scaleChange }) => {
      const zoom = { position: focalPoint.get(), factor: scaleChange };
      const next = zoomAbout(readTransform(camera, layout), zoom, layout);
      scale.set(next.scale);
      x.set(next.x);
      y.set(next.y);
    })
    .onEnd(() => activeGestureCount.set(activeGestureCount.get() - 1));
}

function createPanGesture(
  camera: CameraValues,
  layout: PlanLayout,
  drag: PinDrag,
  momentum: PanMomentum,
): PanGesture {
  const { scale, x, y, activeGestureCount } = camera;

  return Gesture.Pan()
    .withTestId('plan-pan')
    .averageTouches(true)
    .onBegin(event => {
      momentum.reset();
      drag.recordTouch(event);
    })
    .onStart(({ numberOfPointers }) => {
      activeGestureCount.set(activeGestureCount.get() + 1);
      cancelAnimation(scale);
      if (numberOfPointers === 1) {
        drag.start();
      }
    })
    .onChange(event => {
      if (drag.isActive()) {
        drag.moveTo(event);
        return;
      }
      const current = readTransform(camera, layout);
      x.set(current.x + event.changeX);
      y.set(current.y + event.changeY);
      momentum.recordMovement({ x: event.changeX, y: event.changeY }, event.numberOfPointers);
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      activeGestureCount.set(activeGestureCount.get() - 1);
      if (drag.isActive()) {
        drag.finish(isCompleted);
        return;
      }
      momentum.start({ x: velocityX, y: velocityY });
    });
}

/** Both gestures run on the UI thread. A pan that starts on a draggable pin moves that pin. */
export function createPanAndPinchGesture(
  camera: CameraValues,
  layout: PlanLayout,
  drag: PinDrag,
  momentum: PanMomentum,
): ComposedGesture {
  return Gesture.Simultaneous(
    createPinchGesture(camera, layout),
    createPanGesture(camera, layout, drag, momentum),
  );
}
