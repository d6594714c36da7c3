import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { convertToViewport, type Point } from '../src/utils/plan-geometry';
import { advanceTime } from './interactions';

const ANIMATION_DURATION_MS = 400;

/** Jest computes no layout, and the plan draws nothing until it has a size. */
export async function layOutPlan(size = { width: 400, height: 492 }) {
  fireEvent(screen.getByTestId('floor-plan'), 'layout', { nativeEvent: { layout: size } });
  await advanceTime(ANIMATION_DURATION_MS);
}

export function getPlanGeometry() {
  const { width, height, transform } = getAnimatedStyle(screen.getByTestId('plan-background'));
  const { translateX: x, translateY: y, scale } = Object.assign({}, ...transform);
  return { plan: { width, height }, transform: { x, y, scale } };
}

function getViewportPosition(point: Point) {
  const { transform, plan } = getPlanGeometry();
  return convertToViewport(point, transform, plan);
}

export async function firePlanGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(ANIMATION_DURATION_MS);
}

function buildTapEvents(point: Point) {
  return [State.BEGAN, State.ACTIVE].map(state => ({ state, ...getViewportPosition(point) }));
}

/** Taps a plan point, from 0 to 1 on each axis, such as a desk. */
export async function tapPlan(point: Point) {
  const events = buildTapEvents(point);
  await firePlanGesture('plan-pin-tap', events);
  await firePlanGesture('plan-tap', events);
}

export function doubleTapPlan(point: Point) {
  return firePlanGesture('plan-double-tap', buildTapEvents(point));
}

export async function dragOnPlan(from: Point, to: Point) {
  const start = getViewportPosition(from);
  const end = getViewportPosition(to);
  const translation = { translationX: end.x - start.x, translationY: end.y - start.y };
  await firePlanGesture('plan-pan', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start, translationX: 0, translationY: 0 },
    { ...end, ...translation },
    { state: State.END, ...end, ...translation, velocityX: 0, velocityY: 0 },
  ]);
}
