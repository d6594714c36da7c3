export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F6F5',
  surfaceRaised: '#FFFFFF',
  inputFill: '#F1F1F1',
  tabBar: '#F5F5F5',
  border: '#E0E0E0',
  text: '#101310',
  textMuted: '#5C635C',
  primary: '#62C268',
  onPrimary: '#07230B',
  primaryText: '#1B7230',
  primaryTint: '#E6F5E7',
  info: '#1F5AD8',
  infoTint: '#E8EFFE',
  danger: '#C22525',
  dangerTint: '#FDECEC',
  warning: '#7D5100',
  warningTint: '#FFF3D6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#000000',
  surface: '#1C1C1C',
  surfaceRaised: '#141414',
  inputFill: '#222222',
  tabBar: '#161616',
  border: '#363636',
  text: '#FFFFFF',
  textMuted: '#A8AEA8',
  primary: '#62C268',
  onPrimary: '#07230B',
  primaryText: '#7ED684',
  primaryTint: '#15301A',
  info: '#8DB1FF',
  infoTint: '#16233F',
  danger: '#FF8A80',
  dangerTint: '#3A1716',
  warning: '#FFD27A',
  warningTint: '#33270B',
};

/** Pins sit on the plan's light backing, so both themes share these colours. */
export const pinColors = {
  free: '#2B9D45',
  booked: '#868C86',
  mine: '#2563EB',
  selected: '#101310',
  ring: '#FFFFFF',
};

export type Tone = 'success' | 'info' | 'warning' | 'danger' | 'neutral';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  success: { foreground: 'primaryText', background: 'primaryTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'text', background: 'border' },
};
