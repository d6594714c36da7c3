import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/render-app';
import { createFakeApi } from './fake-api';
import { addSampleBookings } from './sample-office';

it('fills part of the first floor', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T07:00:00Z') });
  const api = createFakeApi();

  addSampleBookings(api.state);
  await renderApp({ api });

  expect(screen.getByText('London · 28 of 48 desks free')).toBeOnTheScreen();
});
