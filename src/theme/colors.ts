/** Hushlet has one dark theme. Every text colour keeps a contrast of 4.5 on the gradient and on cards. */
export const colors = {
  backgroundTop: '#1E2746',
  backgroundMiddle: '#113D56',
  backgroundBottom: '#045466',
  surface: 'rgba(160, 200, 255, 0.09)',
  surfaceInset: 'rgba(8, 17, 36, 0.34)',
  surfaceSheet: '#172E4A',
  surfaceBar: '#0D2238',
  surfaceHighlight: '#3B3D85',
  surfaceMessage: '#4B4C9C',
  border: 'rgba(160, 200, 255, 0.14)',
  fieldBorder: 'rgba(160, 200, 255, 0.3)',
  controlBackground: 'rgba(160, 200, 255, 0.17)',
  controlSelected: 'rgba(160, 200, 255, 0.26)',
  ringFill: 'rgba(143, 184, 255, 0.075)',
  scrim: 'rgba(5, 10, 22, 0.7)',
  scrimLight: 'rgba(5, 10, 22, 0.4)',
  transparent: 'transparent',
  onAccent: '#16203C',
  textPrimary: '#F7F9FC',
  textSecondary: '#C6D8E4',
  primary: '#FFD9A0',
  primaryLight: '#FFEBC2',
  primaryDark: '#F5B96B',
  success: '#A5EBC4',
  warning: '#FFC9A8',
  danger: '#FFC2BC',
  nightSleep: '#8F9BFF',
  nap: '#DAD5FF',
} as const;

export type ColorName = keyof typeof colors;

/** For graphics beside an icon or label, never for text. */
export const entryColors = {
  sleep: '#BDB6FF',
  feed: '#FFB48A',
  diaper: '#7FE0CC',
  solids: '#C9E58F',
  temperature: '#FFA3BC',
  weight: '#94CDFF',
  medicine: '#E9B3F5',
  pumping: '#F5E28C',
  cry: colors.primary,
} as const;
