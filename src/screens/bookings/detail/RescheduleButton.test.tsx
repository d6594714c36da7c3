import { screen } from '@testing-library/react-native';
import { addBooking } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderBookingDetail } from '../../../../test/render-booking';

it('moves the start and its check-in window for someone running late', async () => {
  await renderBookingDetail('09:20', { start: '09:00' });
  await pressButton('Change time');

  await pressControl('radio', 'From 10:00');
  await pressButton('Change to 10:00–17:00');

  expect(screen.getByText(/^Check in between 09:45 and 10:30/)).toBeOnTheScreen();
});

it('locks the start after check-in', async () => {
  await renderBookingDetail('09:20', { status: 'checkedIn' });

  await pressButton('Change time');

  expect(screen.getByLabelText('From 10:00')).toBeDisabled();
});

it('reports an extension that overlaps the desk’s next booking', async () => {
  const { api } = await renderBookingDetail('09:20', { status: 'checkedIn' });
  addBooking(api, { userId: 'jonas', start: '17:00', end: '18:00' });
  await pressButton('Change time');

  await pressControl('radio', 'Until 17:30');
  await pressButton('Change to 09:00–17:30');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Someone else has this desk for part of that time.',
  );
});

it('offers no end that has already passed', async () => {
  await renderBookingDetail('14:00', { status: 'checkedIn' });

  await pressButton('Change time');

  expect(screen.getByLabelText('Until 14:00')).toBeDisabled();
  expect(screen.getByLabelText('Until 14:15')).toBeEnabled();
});
