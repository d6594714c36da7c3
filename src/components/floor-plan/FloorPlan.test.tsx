import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, pressButton } from '../../../test/interactions';
import {
  doubleTapPlan,
  dragOnPlan,
  firePlanGesture,
  getPlanGeometry,
  layOutPlan,
  tapPlan,
} from '../../../test/plan-interactions';
import { convertToPlan } from '../../utils/plan-geometry';
import { FloorPlan } from './FloorPlan';
import { PlanImage } from './PlanImage';

const FLOOR = { id: 'floor', planImageUrl: '/plans/1', planWidth: 1000, planHeight: 1000 };

function buildPins(gap: number) {
  return ['A-01', 'A-02'].map((id, index) => ({
    id,
    label: id,
    x: 0.5 + index * gap,
    y: 0.5,
    variant: 'free',
  }));
}

async function renderPlan(props = {}) {
  jest.useFakeTimers();
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <Profiler id="plan" onRender={onRender}>
        <FloorPlan floor={FLOOR} pins={buildPins(0.06)} {...props} />
      </Profiler>
    </GestureHandlerRootView>,
  );
  await layOutPlan();
  onRender.mockClear();
  return { onRender };
}

function pinchPlan(scale: number) {
  return firePlanGesture(
    'plan-pinch',
    [1, 1, scale].map(value => ({ scale: value })),
  );
}

it('acceptance check 11: a pinch zooms no further than 5×', async () => {
  await renderPlan();

  await pinchPlan(8);

  expect(getPlanGeometry().transform.scale).toBe(5);
});

it('does not render in React while a pinch moves the plan', async () => {
  const { onRender } = await renderPlan();
  const { onStart, onChange } = getByGestureTestId('plan-pinch').handlers;

  onStart();
  for (const scaleChange of [1.5, 2, 1.5]) {
    onChange({ scaleChange });
    await advanceTime(200);
  }

  expect(getPlanGeometry().transform.scale).toBe(4.5);
  expect(onRender).not.toHaveBeenCalled();
});

describe('momentum', () => {
  /** Pans a zoomed plan to the right, ends the pan, and returns the plan's x at that moment. */
  async function endRightwardPan({ velocityX, numberOfPointers = 1 }) {
    await renderPlan();
    await pinchPlan(5);
    const { onBegin, onStart, onChange, onEnd } = getByGestureTestId('plan-pan').handlers;
    onBegin({ x: 0, y: 0 });
    onStart({ numberOfPointers });
    onChange({ changeX: 10, changeY: 0, numberOfPointers });
    await advanceTime(100);
    onEnd({ velocityX, velocityY: 0 }, true);
    return getPlanGeometry().transform.x;
  }

  function getCenterPoint() {
    const { transform, plan } = getPlanGeometry();
    return convertToPlan({ x: 200, y: 246 }, transform, plan);
  }

  it('keeps the plan moving after the finger lifts', async () => {
    const releaseX = await endRightwardPan({ velocityX: 500 });

    await advanceTime(400);

    expect(getPlanGeometry().transform.x).toBeGreaterThan(releaseX);
  });

  it('ignores a velocity that opposes the last movement', async () => {
    const releaseX = await endRightwardPan({ velocityX: -500 });

    await advanceTime(400);

    expect(getPlanGeometry().transform.x).toBe(releaseX);
  });

  it('does not follow a two-finger gesture', async () => {
    const releaseX = await endRightwardPan({ velocityX: 500, numberOfPointers: 2 });

    await advanceTime(400);

    expect(getPlanGeometry().transform.x).toBe(releaseX);
  });

  it('stops at the next touch', async () => {
    const releaseX = await endRightwardPan({ velocityX: 500 });

    getByGestureTestId('plan-pan').handlers.onBegin({ x: 0, y: 0 });
    await advanceTime(400);

    expect(getPlanGeometry().transform.x).toBe(releaseX);
  });

  it('leaves a later zoom animation running at the next touch', async () => {
    await endRightwardPan({ velocityX: 500 });
    await advanceTime(3000);
    const expectedX = getCenterPoint().x;

    fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
    getByGestureTestId('plan-pan').handlers.onBegin({ x: 0, y: 0 });
    await advanceTime(400);

    expect(getCenterPoint().x).toBeCloseTo(expectedX);
  });
});

it('shows labels only once they fit', async () => {
  await renderPlan();
  expect(screen.queryByText('A-01')).toBeNull();

  await pinchPlan(3);

  expect(screen.getByText('A-01')).toBeOnTheScreen();
});

it('labels pins at 5× that are as dense as 500 desks on a small phone', async () => {
  await renderPlan({ pins: buildPins(0.012) });

  await pinchPlan(5);

  expect(screen.getByText('A-01')).toBeOnTheScreen();
});

it('zooms in on a double tap', async () => {
  await renderPlan();

  await doubleTapPlan({ x: 0.1, y: 0.1 });

  expect(getPlanGeometry().transform.scale).toBe(2.5);
});

it('returns to 1× with the zoom buttons', async () => {
  await renderPlan();
  await pinchPlan(4);

  await pressButton('Show the whole floor');
  await advanceTime(400);

  expect(getPlanGeometry().transform.scale).toBe(1);
});

it('presses the pin nearest to a tap', async () => {
  const onPressPin = jest.fn();
  await renderPlan({ onPressPin });

  await tapPlan({ x: 0.54, y: 0.52 });

  expect(onPressPin.mock.calls).toEqual([['A-02']]);
});

it('zooms in instead of guessing where pins are dense', async () => {
  const onPressPin = jest.fn();
  await renderPlan({ pins: buildPins(0.02), onPressPin });

  await tapPlan({ x: 0.5, y: 0.5 });

  expect(getPlanGeometry().transform.scale).toBe(5);
  expect(onPressPin).not.toHaveBeenCalled();
});

it('does not treat a tap on a pin as a tap on the plan after the plan has moved', async () => {
  const onPressPlan = jest.fn();
  await renderPlan({ pins: buildPins(0.02), onPressPin: jest.fn(), onPressPlan });

  await tapPlan({ x: 0.5, y: 0.518 });

  expect(onPressPlan).not.toHaveBeenCalled();
});

it('reports the plan point of a tap after a zoom to 5× and a pan', async () => {
  const onPressPlan = jest.fn();
  await renderPlan({ onPressPlan });
  await pinchPlan(5);
  await dragOnPlan({ x: 0.25, y: 0.75 }, { x: 0.5, y: 0.5 });

  await tapPlan({ x: 0.25, y: 0.75 });

  expect(onPressPlan).toHaveBeenCalledWith({
    x: expect.closeTo(0.25, 3),
    y: expect.closeTo(0.75, 3),
  });
});

it('reports where a dragged pin is dropped', async () => {
  const onMovePin = jest.fn();
  await renderPlan({ onMovePin });
  await pinchPlan(2);

  await dragOnPlan({ x: 0.5, y: 0.5 }, { x: 0.4, y: 0.6 });

  expect(onMovePin).toHaveBeenCalledWith('A-01', {
    x: expect.closeTo(0.4, 3),
    y: expect.closeTo(0.6, 3),
  });
});

it('says so when the floor has no plan', async () => {
  await renderPlan({ floor: { ...FLOOR, planImageUrl: null, planWidth: null, planHeight: null } });

  expect(screen.getByText('This floor has no plan yet')).toBeOnTheScreen();
});

it('offers to reload a plan that failed to load', async () => {
  await renderPlan();

  fireEvent(screen.UNSAFE_getByType(PlanImage), 'error');

  expect(screen.getByRole('button', { name: 'Load the plan again' })).toBeOnTheScreen();
});
