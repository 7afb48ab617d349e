const light = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  raised: '#F3F4F6',
  text: '#1A1A1A',
  textSecondary: '#666666',
  /** Also the visited fill. */
  primary: '#1344FF',
  onPrimary: '#FFFFFF',
  primaryTint: '#EFF6FF',
  /** The wish fill. */
  accent: '#F97316',
  onAccent: '#1A1A1A',
  wishText: '#C2410C',
  wishTint: '#FFF7ED',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  divider: '#E5E7EB',
  inputBorder: '#858D9A',
  scrim: 'rgba(0, 0, 0, 0.45)',
  mapUnexplored: '#E7E9EC',
  mapOtherLand: '#FBFCFD',
  mapSelected: '#34D399',
  mapSea: '#A3CDF1',
  mapBorder: '#9FAABB',
  mapHalo: '#F3F8FE',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#0B1120',
  card: '#111827',
  raised: '#1F2937',
  text: '#F3F4F6',
  textSecondary: '#A8B0BD',
  primary: '#7C9BFF',
  onPrimary: '#0B1120',
  primaryTint: '#1A2550',
  accent: '#FDBA74',
  onAccent: '#0B1120',
  wishText: '#FDBA74',
  wishTint: '#3B2410',
  danger: '#F87171',
  onDanger: '#0B1120',
  divider: '#374151',
  inputBorder: '#6B7280',
  scrim: 'rgba(0, 0, 0, 0.45)',
  mapUnexplored: '#48505E',
  mapOtherLand: '#2C323D',
  mapSelected: '#34D399',
  mapSea: '#0C2B4D',
  mapBorder: '#0B1120',
  mapHalo: '#1B2A3F',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
