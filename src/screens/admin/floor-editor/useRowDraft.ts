import { useMemo, useState } from 'react';
import type { PlanPin } from '../../../components/floor-plan/floor-plan-types';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { layOutRow } from '../../../utils/desk-rows';
import type { Point } from '../../../utils/plan-geometry';
import type { DeskEditorState } from './useDeskEditor';

const DEFAULT_DESK_COUNT = 4;

export interface RowDraft {
  step: 'inactive' | 'awaitingStart' | 'awaitingEnd' | 'ready';
  deskCount: number;
  previewPins: PlanPin[];
  setIsActive(isActive: boolean): void;
  setDeskCount(deskCount: number): void;
  /** Sets the start of the row, or its end once it has a start. */
  setEndpoint(point: Point): void;
  /** Only the first and the last pin can move. */
  movePin(pinId: string, point: Point): void;
  clearEndpoints(): void;
  /** Adds the desks, then awaits the start of another row with the same `deskCount`. */
  confirmRow(): void;
}

interface Endpoints {
  start?: Point;
  end?: Point;
}

export function useRowDraft({ desks, nextLabel, addDesks }: DeskEditorState): RowDraft {
  const [endpoints, setEndpoints] = useState<Endpoints | null>(null);
  const [deskCount, setDeskCount] = useState(DEFAULT_DESK_COUNT);
  const { start, end } = endpoints ?? {};
  useHardwareBack(endpoints !== null, () => setEndpoints(null));

  const placements = useMemo(() => {
    if (start && end) {
      return layOutRow({ start, end, deskCount, firstLabel: nextLabel }, desks);
    }
    return start ? [{ ...start, label: nextLabel }] : [];
  }, [start, end, deskCount, nextLabel, desks]);
  const previewPins = useMemo(
    () => placements.map((desk): PlanPin => ({ ...desk, id: desk.label, variant: 'preview' })),
    [placements],
  );

  function movePin(pinId: string, point: Point): void {
    if (pinId === previewPins[0]?.id) {
      setEndpoints({ start: point, end });
    } else if (pinId === previewPins.at(-1)?.id) {
      setEndpoints({ start, end: point });
    }
  }

  function confirmRow(): void {
    addDesks(placements);
    setEndpoints({});
  }

  return {
    step: getStep(endpoints),
    deskCount,
    previewPins,
    setIsActive: isActive => setEndpoints(isActive ? {} : null),
    setDeskCount,
    setEndpoint: point => setEndpoints(start ? { start, end: point } : { start: point }),
    movePin,
    clearEndpoints: () => setEndpoints({}),
    confirmRow,
  };
}

function getStep(endpoints: Endpoints | null): RowDraft['step'] {
  if (endpoints === null) {
    return 'inactive';
  }
  if (!endpoints.start) {
    return 'awaitingStart';
  }
  return endpoints.end ? 'ready' : 'awaitingEnd';
}
