import { screen } from '@testing-library/react-native';
import londonFloor2 from '../../../../dev/floor-plans/london-floor-2.json';
import { pressButton, pressControl } from '../../../../test/interactions';
import { layOutPlan, tapPlan } from '../../../../test/plan-interactions';
import { renderApp } from '../../../../test/render-app';

function renderHeatMap(floorId = 'london-floor-2') {
  const route = { name: 'HeatMap', params: { floorId, period: 'fourWeeks' } };
  return renderApp({ userId: 'ada', route });
}

it('draws the desks in the five colours of the scale', async () => {
  await renderHeatMap();

  await layOutPlan();

  expect(screen.getAllByTestId(/^pins-heat/)).toHaveLength(5);
});

it('counts the desks of each band in the legend', async () => {
  await renderHeatMap();

  expect(screen.getByRole('img', { name: '61–80%: 14 desks' })).toBeOnTheScreen();
});

it('shows the figures of a tapped desk', async () => {
  await renderHeatMap();
  await layOutPlan();

  await tapPlan(londonFloor2.desks[1]);

  expect(screen.getByText('Used on 14 of 20 open days')).toBeOnTheScreen();
});

it('switches to another floor', async () => {
  await renderHeatMap();

  await pressButton('Floor: Riverside House, Floor 2');
  await pressControl('radio', /Floor 3/);

  expect(screen.getByText('Riverside House, Floor 3')).toBeOnTheScreen();
});

it('opens on the desk that was tapped in a ranking', async () => {
  await renderApp({ userId: 'ada', route: { name: 'Insights' } });

  await pressButton('Desk A-01, Floor 2 · Riverside House: 95%');

  expect(screen.getByText('Used on 19 of 20 open days')).toBeOnTheScreen();
});

it('keeps the dates that were chosen in Insights', async () => {
  const { api } = await renderApp({ userId: 'ada', route: { name: 'Insights' } });
  await pressButton('Dates: Last 4 weeks');
  await pressControl('radio', /Last 7 days/);

  await pressButton(/^Heat map/);

  expect(api.requests.map(request => request.query)).toContainEqual({
    floorId: 'london-floor-2',
    startDate: '2027-02-22',
    endDate: '2027-02-28',
  });
});

it('says when the floor has been deleted', async () => {
  await renderHeatMap('archived-floor');

  expect(screen.getByText('This floor was deleted')).toBeOnTheScreen();
});
