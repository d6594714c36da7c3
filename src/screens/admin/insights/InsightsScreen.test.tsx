import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

function renderInsights() {
  return renderApp({ userId: 'ada', route: { name: 'Insights' } });
}

async function selectScope(name: RegExp) {
  await pressButton(/^Location or floor/);
  await pressControl('radio', name);
}

async function selectPeriod(name: RegExp) {
  await pressButton(/^Dates/);
  await pressControl('radio', name);
}

async function enterCustomRange(startDate: string, endDate: string) {
  await selectPeriod(/Custom dates/);
  await enterText('From', startDate);
  await enterText('To', endDate);
}

async function exportBookings() {
  await pressButton('Export bookings');
  await pressButton('Share CSV file');
}

describe('report', () => {
  it.each(['Booked: 64%', 'Occupied: 57%', 'No-shows: 11%'])('shows the rate %s', async name => {
    await renderInsights();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('charts the occupancy of each open weekday', async () => {
    await renderInsights();

    expect(screen.getByRole('img', { name: 'Tuesday: 78%' })).toBeOnTheScreen();
  });

  it('lists the most used desks first', async () => {
    await renderInsights();

    expect(screen.getAllByRole('button', { name: /^Desk .*: 95%$/ })).toHaveLength(5);
  });

  it('switches to the least used desks', async () => {
    await renderInsights();

    await pressControl('tab', 'Least used');

    expect(screen.getAllByRole('button', { name: /^Desk .*: 10%$/ })).toHaveLength(5);
  });

  it.each([
    ['Booked: 64%', '614 of 960 desk-days'],
    ['Occupied: 57%', '547 of 960 desk-days'],
    ['No-shows: 11%', 'No-shows: 67 · Check-ins: 547'],
    ['About “Occupancy by weekday”', 'Across 20 open days'],
    ['About “Desk use”', 'Across 48 desks'],
  ])('explains %s with its counts', async (buttonName, expectedText) => {
    await renderInsights();
    await selectScope(/Floor 2/);

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('starts with the last 4 weeks of all locations', async () => {
    const { api } = await renderInsights();

    expect(api.requests.at(-1)?.query).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28' });
  });

  it('requests the chosen location', async () => {
    const { api } = await renderInsights();

    await selectScope(/London/);

    expect(api.requests.at(-1)?.query).toMatchObject({ locationId: 'london' });
  });

  it('requests the chosen preset', async () => {
    const { api } = await renderInsights();

    await selectPeriod(/Last 7 days/);

    expect(api.requests.at(-1)?.query).toEqual({ startDate: '2027-02-22', endDate: '2027-02-28' });
  });

  it('requests a custom range', async () => {
    const { api } = await renderInsights();

    await enterCustomRange('2027-01-04', '2027-01-08');
    await pressButton('Show these dates');

    expect(api.requests.at(-1)?.query).toEqual({ startDate: '2027-01-04', endDate: '2027-01-08' });
  });

  it('says why a reversed range is invalid', async () => {
    await renderInsights();

    await enterCustomRange('2027-01-08', '2027-01-04');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The “To” date can’t be before the “From” date.',
    );
  });

  it('does not apply a range of over a year', async () => {
    await renderInsights();

    await enterCustomRange('2025-01-01', '2027-01-04');

    expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  });
});

describe('states', () => {
  it('says when the range has no open day', async () => {
    await renderInsights();

    await enterCustomRange('2027-02-27', '2027-02-28');
    await pressButton('Show these dates');

    expect(screen.getByText('No desks were open')).toBeOnTheScreen();
  });

  it('shows a skeleton while a report loads', async () => {
    const { api } = await renderInsights();
    api.switches.delayMs = 1_000;

    await selectPeriod(/Last 7 days/);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('reports a failed request', async () => {
    const { api } = await renderInsights();
    api.switches.delayMs = 20_000;
    await selectPeriod(/Last 7 days/);

    api.switches.delayMs = 0;
    await advanceTime(15_000);

    expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
  });

  it('says that an unloaded report needs a connection', async () => {
    const { setOnline } = await renderInsights();
    await setOnline(false);

    await selectPeriod(/Last 7 days/);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares a CSV file named after the range', async () => {
    const { platform } = await renderInsights();

    await exportBookings();

    expect(platform.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: 'pindesk-bookings-2027-02-01-to-2027-02-28.csv',
        mimeType: 'text/csv',
      }),
    );
  });

  it('covers the chosen floor', async () => {
    const { api } = await renderInsights();
    await selectScope(/Floor 2/);

    await exportBookings();

    expect(api.requests.at(-1)).toMatchObject({
      url: '/admin/reports/bookings',
      query: { floorId: 'london-floor-2' },
    });
  });

  it('succeeds through Retry after a network failure', async () => {
    const { api, platform } = await renderInsights();
    api.switches.failure = 'network';
    await exportBookings();

    api.switches.failure = 'none';
    await pressButton('Retry');

    expect(platform.shareFile).toHaveBeenCalledTimes(1);
  });

  it('is disabled offline', async () => {
    const { setOnline } = await renderInsights();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Export bookings' })).toBeDisabled();
  });
});
