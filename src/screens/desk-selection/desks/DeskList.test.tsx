import { screen } from '@testing-library/react-native';
import { confirmSelection, createSmallOfficeApi } from '../../../../test/book-interactions';
import { addBooking } from '../../../../test/builders';
import { enterText, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';

async function renderList(api = createSmallOfficeApi()) {
  const app = await renderApp({ api });
  await pressButton('Show as a list');
  return app;
}

it('books a desk without the plan', async () => {
  const { api } = await renderList();

  await pressControl('checkbox', /Desk A-02/);
  await confirmSelection();

  expect(api.state.bookings).toMatchObject([{ deskLabel: 'A-02' }]);
});

it.each(['a03', 'Desk A-03'])('finds a desk by "%s"', async search => {
  await renderList();

  await enterText('Find a desk', search);

  expect(screen.getByRole('checkbox', { name: /^Desk/ })).toHaveTextContent(/A-03/);
});

it('says when no desk matches the search', async () => {
  await renderList();

  await enterText('Find a desk', 'Z-99');

  expect(screen.getByText('No desks match')).toBeOnTheScreen();
});

it.each([
  ['08:00', '13:00', 'Free from 13:00'],
  ['13:00', '18:00', 'Free until 13:00'],
  ['09:00', '17:00', 'Booked'],
])('describes a desk booked %s–%s as "%s"', async (start, end, expectedBadge) => {
  const api = createSmallOfficeApi();
  addBooking(api, { userId: 'jonas', start, end });

  await renderList(api);

  expect(screen.getByRole('button', { name: /Jonas Lind/ })).toHaveTextContent(expectedBadge, {
    exact: false,
  });
});

it('suggests a desk once it is a favourite', async () => {
  await renderList();

  await pressButton('Add Desk A-03 to favourites');

  expect(screen.getByRole('button', { name: 'Book desk A-03' })).toBeOnTheScreen();
});
