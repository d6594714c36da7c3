export const adminLocationScreens = {};
