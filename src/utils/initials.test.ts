import { getInitials } from './initials';

it.each([
  ['Maya Rao', 'MR'],
  ['  zoë van der Berg ', 'ZB'],
  ['Cher', 'C'],
  ['𠮷田 太郎', '𠮷太'],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
