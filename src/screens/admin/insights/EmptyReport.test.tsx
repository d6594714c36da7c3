import { render, screen } from '@testing-library/react-native';
import { EmptyReport } from './EmptyReport';

it('says when desks were open but nobody booked one', () => {
  render(<EmptyReport availableDeskDays={20} />);

  expect(screen.getByText('No bookings on these dates')).toBeOnTheScreen();
});
