import type { DerivedValue } from 'react-native-reanimated';
import type { PinVariant } from '../../themes/pin-styles';
import type { Schema } from '../../types/api';
import type { PlanLayout, PlanTransform, Point } from '../../utils/plan-geometry';

export type PlanFloor = Pick<Schema<'Floor'>, 'id' | 'planImageUrl' | 'planWidth' | 'planHeight'>;

/** `x` and `y` run from 0 to 1 across the plan. */
export interface PlanPin extends Point {
  id: string;
  label: string;
  variant: PinVariant;
  isDimmed?: boolean;
}

export interface PlanCallbacks {
  onPressPin?(pinId: string): void;
  /** Called for a tap on the plan that hits no pin. */
  onPressPlan?(point: Point): void;
  /** Makes pins draggable. Update `pins` at once, or the dropped pin returns to its origin. */
  onMovePin?(pinId: string, point: Point): void;
}

export interface PlanContent extends PlanCallbacks {
  floor: PlanFloor;
  /** Memoise this array: each new one is measured and copied to the UI thread. */
  pins: PlanPin[];
  selectedPinIds?: string[];
  /** The plan zooms in and centres on this pin whenever the id changes. */
  focusedPinId?: string;
  /** Shown beside the zoom buttons at 1×, if there is room. */
  hint?: string;
}

/** What a layer needs to position itself over the plan. */
export interface PlanProjection {
  layout: PlanLayout;
  transform: DerivedValue<PlanTransform>;
  /** The typical distance between neighbouring pins at 1×. */
  pinSpacing: number;
}
