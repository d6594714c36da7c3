export const adminOfficeScreens = {};
