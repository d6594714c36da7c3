import type { ComponentProps, ReactElement } from 'react';
import { DeskPlanPreview } from '../../components/floor-plan/DeskPlanPreview';
import { useLocations } from '../../hooks/useLocations';

interface DeskOnPlanProps extends Omit<ComponentProps<typeof DeskPlanPreview>, 'floor'> {
  floorId: string;
}

/** Renders nothing for a floor that has no plan or no longer exists. */
export function DeskOnPlan({ floorId, ...previewProps }: DeskOnPlanProps): ReactElement | null {
  const floors = useLocations().data?.flatMap(location => location.floors);
  const floor = floors?.find(({ id }) => id === floorId);

  return floor?.planImageUrl ? <DeskPlanPreview floor={floor} {...previewProps} /> : null;
}
