import { clamp } from 'react-native-reanimated';

// Worklets are not hoisted, so each function is defined before its callers.

export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The zoom, and the position of the plan's top left corner in the viewport. */
export interface PlanTransform extends Point {
  scale: number;
}

export interface PlanLayout {
  viewport: Size;
  /** The part of the viewport beside or below the zoom buttons. */
  frame: Point & Size;
  /** The size of the plan at 1×. */
  plan: Size;
  controlsDirection: 'row' | 'column';
  /** The height of the viewport's bottom edge that a sheet covers. */
  bottomInset: number;
}

/** Fits the plan beside or below the zoom buttons, whichever leaves it larger. */
export function computePlanLayout(options: {
  viewport: Size;
  aspectRatio: number;
  controlsThickness: number;
  bottomInset: number;
}): PlanLayout {
  const { viewport, aspectRatio, controlsThickness, bottomInset } = options;
  const { width, height } = viewport;

  function fitInFrame(frame: Point & Size, controlsDirection: 'row' | 'column'): PlanLayout {
    const planWidth = Math.max(1, Math.min(frame.width, frame.height * aspectRatio));
    const plan = { width: planWidth, height: planWidth / aspectRatio };
    return { viewport, frame, plan, controlsDirection, bottomInset };
  }

  const below = fitInFrame(
    { x: 0, y: controlsThickness, width, height: height - controlsThickness },
    'row',
  );
  const beside = fitInFrame({ x: 0, y: 0, width: width - controlsThickness, height }, 'column');
  return beside.plan.width > below.plan.width ? beside : below;
}

/** Converts a plan point, from 0 to 1 on each axis, to viewport coordinates. */
export function convertToViewport(point: Point, transform: PlanTransform, plan: Size): Point {
  'worklet';
  return {
    x: transform.x + point.x * plan.width * transform.scale,
    y: transform.y + point.y * plan.height * transform.scale,
  };
}

export function convertToPlan(position: Point, transform: PlanTransform, plan: Size): Point {
  'worklet';
  return {
    x: (position.x - transform.x) / (plan.width * transform.scale),
    y: (position.y - transform.y) / (plan.height * transform.scale),
  };
}

export function clampToPlan(point: Point): Point {
  'worklet';
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

export function isWithinBounds({ x, y }: Point, size: Size, margin: number): boolean {
  'worklet';
  return x >= -margin && y >= -margin && x <= size.width + margin && y <= size.height + margin;
}

/**
 * The range of the plan's position on each axis. The margins that centre the plan at 1× stay
 * available at every scale, so that no zoom has to move the point under the user's fingers.
 */
export function getPanBounds(
  scale: number,
  { frame, plan, bottomInset }: PlanLayout,
): Record<keyof Point, [min: number, max: number]> {
  'worklet';
  const marginX = Math.max(0, (frame.width - plan.width) / 2);
  const marginY = Math.max(0, (frame.height - plan.height) / 2);
  const minX = frame.x + frame.width - marginX - plan.width * scale;
  const minY = frame.y + frame.height - Math.max(marginY, bottomInset) - plan.height * scale;
  const maxX = frame.x + marginX;
  const maxY = frame.y + marginY;
  return { x: [Math.min(minX, maxX), maxX], y: [Math.min(minY, maxY), maxY] };
}

export function clampTransform({ scale, x, y }: PlanTransform, layout: PlanLayout): PlanTransform {
  'worklet';
  const bounds = getPanBounds(scale, layout);
  return { scale, x: clamp(x, bounds.x[0], bounds.x[1]), y: clamp(y, bounds.y[0], bounds.y[1]) };
}

/** The transform at `scale` that brings the plan's `point` closest to the viewport's `position`. */
export function alignPoint(
  { point, position, scale }: { point: Point; position: Point; scale: number },
  layout: PlanLayout,
): PlanTransform {
  'worklet';
  const origin = { scale: clamp(scale, MIN_SCALE, MAX_SCALE), x: 0, y: 0 };
  const offset = convertToViewport(point, origin, layout.plan);
  return clampTransform(
    { scale: origin.scale, x: position.x - offset.x, y: position.y - offset.y },
    layout,
  );
}

/** Multiplies the scale by `factor` while the plan stays still under `position`. */
export function zoomAbout(
  transform: PlanTransform,
  { position, factor }: { position: Point; factor: number },
  layout: PlanLayout,
): PlanTransform {
  'worklet';
  const point = convertToPlan(position, transform, layout.plan);
  return alignPoint({ point, position, scale: transform.scale * factor }, layout);
}

export function getVisibleCenter({ frame, bottomInset }: PlanLayout): Point {
  return { x: frame.x + frame.width / 2, y: frame.y + (frame.height - bottomInset) / 2 };
}

/** A floor without a plan is treated as square. */
export function getAspectRatio(floor: {
  planWidth: number | null;
  planHeight: number | null;
}): number {
  return floor.planWidth && floor.planHeight ? floor.planWidth / floor.planHeight : 1;
}
