const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const TEXT_STYLES = {
  largeTitle: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  status: { fontFamily: BOLD, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  input: { fontFamily: REGULAR, fontSize: 15, letterSpacing: -0.2 },
  button: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  choice: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: BOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: REGULAR, fontSize: 11, lineHeight: 14 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14 },
  wordmark: { fontFamily: 'AdventPro_600SemiBold', fontSize: 28, lineHeight: 34, letterSpacing: 0.4 },
};

export const MAX_TEXT_SCALE = 2;

/** Caps text that must fit a fixed shape: map chips, the tab bar and chart axes. */
export const COMPACT_TEXT_SCALE = 1.3;
