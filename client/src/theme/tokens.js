export const colors = {
  primary: '#871C3C',
  primaryTint: '#FBF0F3',
  primaryBorder: '#F0D5DD',
  onPrimary: '#FFFFFF',
  accent: '#7A5A12',
  accentTint: '#FBF3DF',
  highlight: '#F8E3A3',
  text: '#1B1417',
  textMuted: '#6B6166',
  textOutdated: '#756B70',
  textDisabled: '#A89FA3',
  textSelection: '#C98A9D',
  surface: '#FFFFFF',
  background: '#FAF7F8',
  field: '#F4F0F1',
  divider: '#EEE8EA',
  outline: '#D9D0D3',
  danger: '#C62828',
  dangerBorder: '#F0C4C4',
  neutral: '#55606E',
  toast: '#2B2226',
  toastAction: '#F5C2D0',
  scrim: 'rgba(27, 20, 23, 0.6)',
  mapBackground: '#F1EEE8',
  userPosition: '#1A73E8',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  figure: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  notice: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  number: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 16, fontVariant: ['tabular-nums'] },
  tab: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 16, sheet: 20, pill: 999 };

export const sizes = { touchTarget: 44, control: 48, tabBar: 58, icon: 22, smallIcon: 16 };

export const shadows = {
  floating: '0 2px 10px rgba(27, 20, 23, 0.16)',
  raised: '0 6px 24px rgba(27, 20, 23, 0.22)',
};

export const durations = { short: 160, sheet: 260, camera: 500 };

/** Marker geometry in points, shared by every MapView implementation. */
export const markerSizes = {
  radius: 13,
  selectedRadius: 17,
  strokeWidth: 2.5,
  numberFontSize: 13,
  labelFontSize: 12,
  userRadius: 7,
  userHaloRadius: 22,
};
