import type { ErrorTranslations } from '../../error-translations';

export const adminLocations = {
  title: 'Locations',
  emptyTitle: 'Add your first location',
  emptyDescription: 'Name your office, upload a floor plan and tap to place the desks.',
  location: {
    add: 'Add location',
    newTitle: 'New location',
    edit: 'Edit name and city',
    name: 'Name',
    namePlaceholder: 'Head office',
    nameRequired: 'Enter a name for this location.',
    city: 'City',
    cityRequired: 'Enter the city.',
    options: 'Options for {{name}}',
    inactive: 'Inactive',
    active: 'Open for booking',
    activeHint: 'When off, nobody can book here. Existing bookings stay.',
    closures: 'Closures',
    delete: 'Delete location',
    deleteDescription: 'Its floors, desks and desk codes go too. Past bookings are kept.',
  },
  floor: {
    add: 'Add floor',
    addTo: 'Add floor to {{name}}',
    newTitle: 'New floor',
    editTitle: 'Edit floor',
    editAll: 'Edit and reorder floors',
    listTitle: 'Floors',
    listSubtitle: 'People see them in this order when they book.',
    name: 'Floor name',
    namePlaceholder: 'Ground floor',
    nameRequired: 'Enter a name for this floor.',
    edit: 'Edit {{name}}',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    none: 'No floors yet',
    noPlan: 'No plan yet',
    noDesks: 'No desks yet',
    withDisabled: '{{desks}} · {{disabledCount}} disabled',
    delete: 'Delete floor',
    deleteDescription: 'Its plan, desks and desk codes go too. Past bookings are kept.',
  },
  deleteTitle: 'Delete {{name}}?',
  deleted: '{{name}} deleted',
} as const;

export const adminLocationsErrors = {
  hasActiveBookings_one: 'There’s still {{count}} booking here. Cancel it or wait until it ends.',
  hasActiveBookings_other:
    'There are still {{count}} bookings here. Cancel them or wait until they end.',
} as const satisfies ErrorTranslations;
