import { account, accountErrors } from './account';
import { adminLocations, adminLocationsErrors } from './admin-locations';
import { adminOffice, adminOfficeErrors } from './admin-office';
import { bookings, bookingsErrors } from './bookings';
import { checkIn, checkInErrors } from './check-in';
import { colleagues } from './colleagues';
import { common, commonErrors, tabs, transportErrors } from './common';
import { deskSelection, deskSelectionErrors } from './desk-selection';
import { floorEditor, floorEditorErrors } from './floor-editor';
import { floorPlan } from './floor-plan';
import { insights, insightsErrors } from './insights';
import { platform } from './platform';
import { profile, profileErrors } from './profile';
import { reminders } from './reminders';

export const en = {
  account,
  adminLocations,
  adminOffice,
  bookings,
  checkIn,
  colleagues,
  common,
  deskSelection,
  floorEditor,
  floorPlan,
  insights,
  platform,
  profile,
  reminders,
  tabs,
  transportErrors,
  errors: {
    ...accountErrors,
    ...adminLocationsErrors,
    ...adminOfficeErrors,
    ...bookingsErrors,
    ...checkInErrors,
    ...commonErrors,
    ...deskSelectionErrors,
    ...floorEditorErrors,
    ...insightsErrors,
    ...profileErrors,
  },
};
