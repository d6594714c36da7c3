export const colleagues = {
  title: 'Who’s in',
  button_zero: 'Who’s in',
  button_one: 'Who’s in: {{count}} colleague',
  button_other: 'Who’s in: {{count}} colleagues',
  search: 'Find a colleague',
  favorites: 'Favourites',
  atLocation: 'At {{location}}',
  alsoAtLocation: 'Also at {{location}}',
  sitNearby: 'Sit nearby',
  sitNear: 'Sit near {{name}}',
  emptyTitle: 'No one to show yet',
  emptyDescription: 'Colleagues who book at {{location}} and share their desk appear here.',
  noMatchTitle: 'No one by that name',
  noMatchDescription: 'They may not be in that day, or may not share their desk.',
  visibility: {
    row: 'Show me to colleagues',
    promptTitle: 'Let colleagues find you?',
    promptDescription:
      'They’ll see your name, and the days and desks you book. You can change this in Profile.',
    accept: 'Show me to colleagues',
    decline: 'Keep me hidden',
  },
} as const;
