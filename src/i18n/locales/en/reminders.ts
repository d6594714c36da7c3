export const reminders = {
  setting: 'Check-in reminders',
  permissionDenied: 'Allow notifications in Settings first.',
  openingTitle: 'Check-in is open',
  openingBody_one: 'Scan the code on desk {{labels}} by {{deadline}}.',
  openingBody_other: 'Scan the codes on desks {{labels}} by {{deadline}}.',
  deadlineTitle: 'Check in by {{deadline}}',
  deadlineBody_one: 'Desk {{labels}} is about to be released. Running late? Change the time.',
  deadlineBody_other: 'Desks {{labels}} are about to be released. Running late? Change the time.',
} as const;
