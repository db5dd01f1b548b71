export const colors = {
  backgroundTop: '#1B1650',
  backgroundMiddle: '#2A2578',
  backgroundBottom: '#214078',
  text: '#FFFFFF',
  textSecondary: '#D3D6F7',
  textDisabled: 'rgba(255, 255, 255, 0.55)',
  textOnLight: '#241B52',
  textOnDanger: '#4A1020',
  accent: '#FFC857',
  success: '#8FE8C4',
  danger: '#FFB3AE',
  light: '#FFFFFF',
  paper: '#FFF4DE',
  lavender: '#B9B6EE',
  card: 'rgba(255, 255, 255, 0.09)',
  cardBorder: 'rgba(255, 255, 255, 0.14)',
  control: 'rgba(255, 255, 255, 0.1)',
  controlBorder: 'rgba(255, 255, 255, 0.22)',
  input: 'rgba(13, 11, 46, 0.4)',
  overlay: 'rgba(13, 11, 46, 0.62)',
  sheet: '#1C1848',
  backdrop: 'rgba(7, 5, 36, 0.7)',
  coverFade: 'rgba(42, 37, 120, 0.58)',
  badge: 'rgba(20, 16, 60, 0.9)',
  transparent: 'transparent',
};

/** Props for the `Gradient` view. */
export const gradients = {
  background: {
    colors: [
      colors.backgroundTop,
      colors.backgroundMiddle,
      colors.backgroundBottom,
    ],
    locations: [0, 0.48, 1],
  },
  fadeToBackground: {
    colors: [
      'rgba(27, 22, 80, 0)',
      'rgba(27, 22, 80, 0.3)',
      'rgba(27, 22, 80, 0.88)',
      colors.backgroundTop,
    ],
    locations: [0, 0.35, 0.78, 1],
  },
  blankCover: { colors: ['#4A3FA8', '#2F2A85'] },
  spine: {
    colors: [
      'rgba(7, 5, 36, 0.38)',
      'rgba(255, 255, 255, 0.2)',
      'rgba(7, 5, 36, 0.18)',
      'rgba(7, 5, 36, 0)',
    ],
    locations: [0, 0.35, 0.55, 1],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 0 },
  },
  // The Reader's shade: an eased edge above the text, then the area behind it.
  shadeEdge: {
    colors: [
      'rgba(30, 16, 88, 0)',
      'rgba(30, 16, 88, 0.08)',
      'rgba(30, 16, 88, 0.28)',
      'rgba(30, 16, 88, 0.53)',
      'rgba(30, 16, 88, 0.74)',
    ],
  },
  shade: {
    colors: [
      'rgba(30, 16, 88, 0.74)',
      'rgba(27, 16, 82, 0.86)',
      'rgba(21, 14, 68, 0.96)',
    ],
    locations: [0, 0.25, 1],
  },
  subscription: {
    colors: ['#6B45C9', '#40389F'],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  },
};

/** Values for the `boxShadow` style. */
export const shadows = {
  accentGlow: '0 6px 22px rgba(255, 200, 87, 0.26)',
  halo: '0 0 36px rgba(255, 200, 87, 0.16)',
  raised: '0 8px 24px rgba(7, 5, 36, 0.45)',
};

export const fonts = {
  heading: 'Fredoka-SemiBold',
  body: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 52, lineHeight: 60 },
  title: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 24 },
  action: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  story: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 31 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = { input: 18, card: 24, sheet: 32, pill: 999 };

export const sizes = { control: 56, touchTarget: 44, maxContentWidth: 560 };

export const motion = {
  durationMs: 280,
  exitDurationMs: 180,
  pressScale: 0.97,
};
