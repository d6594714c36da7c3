import { applyDeskEdit } from './desk-edits';

const desk = { id: 'first', label: 'A-01', x: 0, y: 0, enabled: true, amenities: [] };
const otherDesk = { ...desk, id: 'second', label: 'A-02' };

it('does not duplicate an added desk that a refetch already delivered', () => {
  expect(applyDeskEdit([desk], { type: 'add', desks: [desk] })).toHaveLength(1);
});

it('updates only the desk that the edit names', () => {
  const desks = applyDeskEdit([desk, otherDesk], {
    type: 'update',
    deskId: 'second',
    changes: { x: 1 },
  });

  expect(desks.map(({ x }) => x)).toEqual([0, 1]);
});
