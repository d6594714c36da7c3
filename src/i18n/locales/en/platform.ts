export const platform = {
  reminderChannel: 'Check-in reminders',
} as const;
