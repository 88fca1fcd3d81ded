export const palettes = {
  light: {
    background: '#F8F6F1',
    surface: '#FFFFFF',
    surfaceMuted: '#EFECE4',
    surfaceRaised: '#FFFFFF',
    border: '#E4E0D6',
    text: '#1B1D24',
    textSecondary: '#62646E',
    accent: '#2E3F8F',
    onAccent: '#FFFFFF',
    accentMuted: '#E7EAF7',
    highlight: '#FCF0B8',
    highlightStrong: '#F5DC6B',
    danger: '#B93223',
    dangerMuted: '#FAE7E3',
    success: '#26704F',
    recording: '#DD4430',
    onAvatar: '#FFFFFF',
  },
  dark: {
    background: '#14181F',
    surface: '#1D2530',
    surfaceMuted: '#262F3C',
    surfaceRaised: '#3B4759',
    border: '#2D3745',
    text: '#ECEDF0',
    textSecondary: '#9CA5B4',
    accent: '#A9B8FF',
    onAccent: '#14181F',
    accentMuted: '#272F52',
    highlight: '#4A4220',
    highlightStrong: '#C9B24A',
    danger: '#FF8F80',
    dangerMuted: '#432623',
    success: '#6FD0A2',
    recording: '#FF5E4A',
    onAvatar: '#FFFFFF',
  },
};

/** Pairs of palette keys with a contrast ratio of at least 4.5 in both palettes. */
export const tones = {
  neutral: {background: 'surfaceMuted', foreground: 'textSecondary'},
  accent: {background: 'accentMuted', foreground: 'accent'},
  danger: {background: 'dangerMuted', foreground: 'danger'},
  highlight: {background: 'highlight', foreground: 'text'},
  recording: {background: 'danger', foreground: 'onAccent'},
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const radii = {field: 12, card: 16, sheet: 24, pill: 999};

export const sizes = {
  touchTarget: 44,
  button: 52,
  formWidth: 480,
  contentWidth: 720,
};

export const shadows = {
  raised: {boxShadow: '0 1px 3px rgba(20, 24, 31, 0.14)'},
  floating: {boxShadow: '0 6px 20px rgba(20, 24, 31, 0.13)'},
};

export const ANIMATION_DURATION_MS = 200;
