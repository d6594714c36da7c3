import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { sizes } from '../../themes/dimensions';
import { ThemeContext } from '../../themes/theme';
import { measurePinSpacing } from '../../utils/pin-geometry';
import type { PlanLayout } from '../../utils/plan-geometry';
import { PinLabels } from './PinLabels';
import { PinLayers } from './PinLayers';
import { PlanBackground } from './PlanBackground';
import { PlanHint } from './PlanHint';
import { PlanImageNotice } from './PlanImageNotice';
import { SelectedPin } from './SelectedPin';
import { ZoomControls } from './ZoomControls';
import type { PlanContent } from './floor-plan-types';
import { createPanAndPinchGesture } from './pan-and-pinch-gesture';
import { usePanMomentum } from './usePanMomentum';
import { usePinDrag } from './usePinDrag';
import { usePlanCamera } from './usePlanCamera';
import { useTapGesture } from './useTapGesture';

interface PlanCanvasProps extends PlanContent {
  layout: PlanLayout;
}

export function PlanCanvas({
  floor,
  pins,
  layout,
  selectedPinIds = [],
  focusedPinId,
  hint,
  onPressPin,
  onPressPlan,
  onMovePin,
}: PlanCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [failedImageUrl, setFailedImageUrl] = useState<string>();
  const imageUrl = floor.planImageUrl === failedImageUrl ? null : floor.planImageUrl;

  const camera = usePlanCamera(layout);
  const { transform, settledTransform } = camera;
  const pinSpacing = useMemo(() => measurePinSpacing(pins, layout.plan), [pins, layout]);
  const projection = useMemo(
    () => ({ layout, transform, pinSpacing }),
    [layout, transform, pinSpacing],
  );
  const { drag, dragPoint, draggedPin } = usePinDrag(pins, projection, onMovePin);
  const momentum = usePanMomentum(camera.values, layout);
  const panAndPinch = createPanAndPinchGesture(camera.values, layout, drag, momentum);
  const taps = useTapGesture({ pins, projection, camera, onPressPin, onPressPlan });

  const focusedPin = pins.find(pin => pin.id === focusedPinId);
  const centerFocusedPin = useEffectEvent(() => {
    if (focusedPin) {
      camera.centerOn(focusedPin, sizes.touchTarget / pinSpacing);
    }
  });
  useEffect(() => centerFocusedPin(), [focusedPin?.id]);

  return (
    <>
      <GestureDetector gesture={Gesture.Race(panAndPinch, taps)}>
        <View accessible role="img" aria-label={t('floorPlan.label')} style={styles.canvas}>
          <PlanBackground imageUrl={imageUrl} projection={projection} onError={setFailedImageUrl} />
          <PinLayers pins={pins} projection={projection} />
          <PinLabels pins={pins} projection={projection} settledTransform={settledTransform} />
          {pins
            .filter(pin => selectedPinIds.includes(pin.id) && pin !== draggedPin)
            .map(pin => (
              <SelectedPin key={pin.id} point={pin} projection={projection} />
            ))}
          {draggedPin && (
            <SelectedPin point={draggedPin} dragPoint={dragPoint} projection={projection} />
          )}
        </View>
      </GestureDetector>
      <ThemeContext value="light">
        {imageUrl === null && (
          <PlanImageNotice
            hasFailed={floor.planImageUrl !== null}
            onRetry={() => setFailedImageUrl(undefined)}
          />
        )}
        {hint !== undefined && imageUrl !== null && layout.controlsDirection === 'row' && (
          <PlanHint text={hint} transform={transform} />
        )}
        <ZoomControls
          direction={layout.controlsDirection}
          scale={settledTransform.scale}
          onZoom={camera.zoomBy}
        />
      </ThemeContext>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'box-only' },
});
