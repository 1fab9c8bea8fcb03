export const LIGHT_COLORS = {
  background: '#EEEFF1',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEFF1',
  border: '#DFE1E5',
  text: '#16181B',
  textMuted: '#5C626B',
  primary: '#087443',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF3E6',
  warning: '#7A4B00',
  warningContainer: '#FFF2D6',
  error: '#B3261E',
  onError: '#FFFFFF',
  ripple: '#16181B22',
  backdrop: '#00000066',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B0C0E',
  surface: '#1A1C20',
  surfaceMuted: '#26292F',
  border: '#30333A',
  text: '#E8EAED',
  textMuted: '#A0A6AF',
  primary: '#5FD69B',
  onPrimary: '#04210F',
  primaryContainer: '#14382A',
  warning: '#FFD58A',
  warningContainer: '#3A2A08',
  error: '#FF8A80',
  onError: '#2D0502',
  ripple: '#E8EAED22',
  backdrop: '#000000AA',
};

/** Distinguishable on the surfaces of both themes. */
export const CHART_COLOR_BY_TOOL = {
  dictionary: '#1E9E62',
  translator: '#3C82E0',
  synonyms: '#C97A10',
  encyclopedia: '#A263D6',
};
