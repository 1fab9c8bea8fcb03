import { DARK_COLORS, LIGHT_COLORS } from '@/src/lib/theme/colors';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'primaryContainer', 'warningContainer'],
  textMuted: ['background', 'surface', 'surfaceMuted', 'border'],
  primary: ['background', 'surface', 'surfaceMuted', 'primaryContainer'],
  onPrimary: ['primary'],
  warning: ['warningContainer', 'surface'],
  error: ['background', 'surface'],
  onError: ['error'],
  background: ['text'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
    expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
