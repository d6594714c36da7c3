import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DeskPlanPreview } from '../../components/floor-plan/DeskPlanPreview';
import type { PlanPin } from '../../components/floor-plan/floor-plan-types';
import { useLocations } from '../../hooks/useLocations';
import { createThemedStyles } from '../../themes/theme';

const WINDOW_HEIGHT_FRACTION = 0.24;

interface DeskOnPlanProps {
  floorId: string;
  pin: Omit<PlanPin, 'id'>;
}

/** Renders nothing for a floor that has no plan or no longer exists. */
export function DeskOnPlan({ floorId, pin }: DeskOnPlanProps): ReactElement | null {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const floors = useLocations().data?.flatMap(location => location.floors);
  const floor = floors?.find(({ id }) => id === floorId);

  if (!floor?.planImageUrl) {
    return null;
  }
  return <DeskPlanPreview floor={floor} pin={pin} style={[styles.preview, { height }]} />;
}

const useStyles = createThemedStyles(colors => ({
  preview: { borderWidth: 1, borderColor: colors.border },
}));
