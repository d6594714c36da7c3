import type { DateTimePickerProps } from '../platform';
import { buildPickerOptions } from './picker-options';

function buildOptions(props: Partial<DateTimePickerProps>) {
  return buildPickerOptions({
    mode: 'date',
    value: '2027-01-11',
    formattedValue: '11 Jan',
    accessibilityLabel: 'From',
    onChange: jest.fn(),
    ...props,
  });
}

it("opens on the given day in the phone's timezone", () => {
  expect(buildOptions({ value: '2027-03-28' }).value).toEqual(new Date(2027, 2, 28));
});

it('opens on the given wall-clock time', () => {
  const { value } = buildOptions({ mode: 'time', value: '01:30' });

  expect([value.getHours(), value.getMinutes()]).toEqual([1, 30]);
});

it('allows the whole of the last day', () => {
  const { maximumDate } = buildOptions({ maximumDate: '2027-01-31' });

  expect(maximumDate).toEqual(new Date(2027, 0, 31, 23, 59, 59, 999));
});

it.each([
  { mode: 'date', value: '2027-01-11', expected: '2027-02-01' },
  { mode: 'time', value: '08:00', expected: '23:45' },
] as const)('reports a chosen $mode as $expected', ({ mode, value, expected }) => {
  const onChange = jest.fn();

  buildOptions({ mode, value, onChange }).onValueChange({}, new Date(2027, 1, 1, 23, 45));

  expect(onChange).toHaveBeenCalledWith(expected);
});
