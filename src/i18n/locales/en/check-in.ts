import type { ErrorTranslations } from '../../error-translations';

export const checkIn = {
  title: 'Check in',
  action: 'Check in',
  offline: 'You need a connection to check in.',
  scanner: {
    bookingTitle: 'Scan the code on desk {{label}}',
    bookingHint: '{{floor}} · check in by {{deadline}}',
    title: 'Scan the code on a desk',
    hint: 'Check in to yours, or book a free one',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    pending: 'Checking the code',
    enterCode: 'Enter the code instead',
  },
  camera: {
    granted: {
      title: 'Code won’t scan?',
      description: 'Typing it works just as well.',
      action: 'Use the camera',
    },
    undetermined: {
      title: 'Scan to check in',
      description: 'Pindesk uses your camera only to read the code on the desk.',
      action: 'Use the camera',
    },
    denied: {
      title: 'Camera access is off',
      description: 'To scan, open Settings, choose Pindesk and turn on Camera.',
      action: 'Open Settings',
    },
    unavailable: {
      title: 'No camera available',
      description: 'You can still check in by typing.',
    },
  },
  deskCode: {
    label: 'Desk code',
    alternativeLabel: 'Or type the desk code',
    placeholder: 'XXXX XXXX XXXX XXXX',
    hint: 'It’s printed under the QR code on the desk.',
    invalidLength: 'A desk code has 16 letters and digits.',
  },
  refusals: {
    wrongDesk: 'Yours is {{label}}.',
    checkInTooEarly: 'It opens at {{opening}} for desk {{label}}.',
    checkInTooLate: 'Desk {{label}} was released at {{deadline}}.',
    unknownDeskCode: 'Use the desk’s Pindesk sticker.',
    wrongDeskLink: 'Show it on the plan',
    checkInTooEarlyLink: 'View booking',
    showOffer: 'See if it’s free now',
  },
  offer: {
    freeTitle: 'Desk {{label}} is free',
    today: 'Today, {{timeRange}}',
    book: 'Book and check in',
    takenTitle: 'Desk {{label}} is taken',
    unavailableTitle: 'You can’t book desk {{label}} now',
    nearestTitle: '{{label}} is the nearest free desk',
    nearestHint: 'Scan it to book it until {{end}}.',
    scanNearest: 'Scan desk {{label}}',
    floorFull: 'No other desk on this floor is free right now.',
  },
  success: {
    title: 'Checked in',
    description: 'Desk {{label}} is yours until {{end}}.',
  },
} as const;

export const checkInErrors = {
  bookingNotActive: 'This booking is no longer active',
  checkInTooEarly: 'Check-in isn’t open yet',
  checkInTooLate: 'Check-in has closed',
  noBooking: 'You have no booking for this desk',
  unknownDeskCode: 'We don’t recognise this code',
  wrongDesk: 'This is not your booked desk',
} as const satisfies ErrorTranslations;
