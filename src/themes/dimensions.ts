export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

/** Between the controls above a plan, which leave it as much of the screen as they can. */
export const CONTROL_GAP = 6;

export const radius = {
  badge: 8,
  input: 12,
  card: 16,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 54,
  row: 54,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  logo: 84,
};

/** `overhang` is how far the raised scan button extends above the bar. */
export const tabBarSizes = { bar: 58, overhang: 30 };
