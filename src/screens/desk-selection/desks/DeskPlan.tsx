import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloorPlan } from '../../../components/floor-plan/FloorPlan';
import { PlanLegend } from '../../../components/floor-plan/PlanLegend';
import type { PlanPin } from '../../../components/floor-plan/floor-plan-types';
import { useClientState } from '../../../redux/store';
import { spacing, tabBarSizes } from '../../../themes/dimensions';
import type { FloorDesk } from '../../../types/floor-desk';
import { hasAmenities, hasKnownAvailability, listFreeDesks } from '../../../utils/desk-filters';
import type { DeskViewProps } from './desk-view-props';

const KNOWN_STATES: FloorDesk['state'][] = ['free', 'booked', 'mine', 'disabled'];
const UNKNOWN_STATES: FloorDesk['state'][] = ['unknown'];

export function DeskPlan({
  criteria,
  desks,
  selectedDeskIds,
  suggestedDeskId,
  trayHeight,
  banner,
  onPressDesk,
}: DeskViewProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + tabBarSizes.bar;
  const amenities = useClientState(state => state.bookingDraft.amenities);
  const colleagueDeskId = useClientState(state => state.bookingDraft.nearbyColleague?.deskId);
  const legendStates = hasKnownAvailability(desks) ? KNOWN_STATES : UNKNOWN_STATES;
  const isTrayOpen = selectedDeskIds.length > 0;
  const pins = useMemo(
    () =>
      desks.map((desk): PlanPin => ({
        id: desk.id,
        label: desk.label,
        x: desk.x,
        y: desk.y,
        variant: desk.id === suggestedDeskId ? 'suggested' : desk.state,
        isDimmed: !hasAmenities(desk, amenities),
      })),
    [desks, amenities, suggestedDeskId],
  );

  return (
    <>
      <FloorPlan
        floor={criteria.floor}
        pins={pins}
        selectedPinIds={selectedDeskIds}
        focusedPinId={colleagueDeskId}
        hint={listFreeDesks(desks).length > 0 ? t('deskSelection.planHint') : undefined}
        onPressPin={onPressDesk}
        style={styles.plan}
      />
      {/* The footer keeps its height under the tray, so the plan neither moves nor is covered. */}
      <View
        aria-hidden={isTrayOpen}
        style={[
          styles.footer,
          { minHeight: trayHeight, paddingBottom },
          isTrayOpen && styles.hidden,
        ]}
      >
        {banner}
        <View style={styles.legend}>
          <PlanLegend
            entries={legendStates.map(variant => ({
              variant,
              label: t(`floorPlan.states.${variant}`),
            }))}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plan: { marginHorizontal: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  hidden: { opacity: 0, pointerEvents: 'none' },
  // The legend fills the strip beside the tab bar's raised button.
  legend: {
    justifyContent: 'center',
    minHeight: tabBarSizes.overhang + spacing.xs,
    marginRight: 2 * tabBarSizes.overhang,
  },
});
