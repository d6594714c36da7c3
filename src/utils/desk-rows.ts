import { findUnusedLabel, incrementLabel } from './desk-labels';
import type { Point } from './plan-geometry';

export const MIN_ROW_DESK_COUNT = 2;
export const MAX_ROW_DESK_COUNT = 50;

export interface DeskPlacement extends Point {
  label: string;
}

interface DeskRow {
  start: Point;
  end: Point;
  deskCount: number;
  firstLabel: string;
}

/** Spaces desks evenly from `start` to `end`, and skips the labels that `existingDesks` have. */
export function layOutRow(
  { start, end, deskCount, firstLabel }: DeskRow,
  existingDesks: DeskPlacement[],
): DeskPlacement[] {
  const placements: DeskPlacement[] = [];
  let candidateLabel = firstLabel;
  for (let index = 0; index < deskCount; index += 1) {
    const fraction = index / (deskCount - 1);
    const label = findUnusedLabel(candidateLabel, existingDesks);
    placements.push({
      label,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
    candidateLabel = incrementLabel(label);
  }
  return placements;
}
