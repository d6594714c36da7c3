import { layOutRow } from './desk-rows';

const row = { start: { x: 0.75, y: 0 }, end: { x: 0.25, y: 1 }, deskCount: 3, firstLabel: 'A-01' };

it('spaces numbered desks evenly from the start to the end', () => {
  expect(layOutRow(row, [])).toEqual([
    { label: 'A-01', x: 0.75, y: 0 },
    { label: 'A-02', x: 0.5, y: 0.5 },
    { label: 'A-03', x: 0.25, y: 1 },
  ]);
});

it('skips the label of an existing desk', () => {
  const placements = layOutRow(row, [{ label: 'A-02', x: 0, y: 0 }]);

  expect(placements.map(desk => desk.label)).toEqual(['A-01', 'A-03', 'A-04']);
});
