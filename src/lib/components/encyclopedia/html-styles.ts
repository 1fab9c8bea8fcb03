import {
  defaultFallbackFonts,
  defaultHTMLElementModels,
  defaultSystemFonts,
  HTMLContentModel,
  type MixedStyleDeclaration,
  type MixedStyleRecord,
  type TRenderEngineConfig,
} from 'react-native-render-html';

import type { Colors } from '@/src/lib/theme/colors';
import { RADIUS, SPACING } from '@/src/lib/theme/dimensions';
import { FONTS, TEXT_STYLES } from '@/src/lib/theme/typography';

export const BODY_TEXT = { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 28 };
const COMPACT_TEXT = { fontSize: 15, lineHeight: 22 };
const CAPTION_TEXT = { fontSize: 14, lineHeight: 21 };
// Fits two digits. The library clips a list's marker to the list's left padding.
const LIST_NUMBER_WIDTH = 32;
const BLOCK_MARGINS = { marginTop: 0, marginBottom: SPACING.md, marginLeft: 0, marginRight: 0 };

function createTagStyles(colors: Colors, fontScale: number): MixedStyleRecord {
  const factCell = { paddingVertical: SPACING.sm, borderTopWidth: 1, borderColor: colors.border };
  // Unlike the default `flex: 1`, this takes the height of a row from its text.
  const tableCell = {
    ...CAPTION_TEXT,
    flex: 0,
    flexGrow: 1,
    flexBasis: 'auto',
    padding: SPACING.sm,
  } as const;
  // The weight and the slant are part of the font family, so the default ones are reset.
  const label = { ...TEXT_STYLES.captionLabel, fontWeight: 'normal' } as const;
  const heading = {
    fontWeight: 'normal',
    marginTop: SPACING.sm,
    marginBottom: SPACING.sm,
  } as const;
  return {
    a: { color: colors.primary, textDecorationLine: 'none' },
    b: { fontFamily: FONTS.serifSemiBold, fontWeight: 'normal' },
    i: { fontFamily: FONTS.serifItalic, fontStyle: 'normal' },
    code: { fontSize: COMPACT_TEXT.fontSize },
    sub: { fontSize: 11 },
    sup: { fontSize: 11 },
    p: BLOCK_MARGINS,
    h3: { ...TEXT_STYLES.label, ...heading, fontSize: BODY_TEXT.fontSize },
    h4: { ...label, ...heading },
    ul: { ...BLOCK_MARGINS, paddingLeft: SPACING.md },
    ol: { ...BLOCK_MARGINS, paddingLeft: LIST_NUMBER_WIDTH * fontScale },
    li: { paddingLeft: SPACING.xs, paddingBottom: SPACING.xs },
    blockquote: {
      ...BLOCK_MARGINS,
      paddingLeft: SPACING.md,
      borderLeftWidth: 3,
      borderColor: colors.border,
      fontFamily: FONTS.serifItalic,
    },
    pre: {
      ...CAPTION_TEXT,
      ...createPanelStyle(colors),
      flexGrow: 1,
      marginTop: 0,
      marginBottom: 0,
    },
    figcaption: {
      ...CAPTION_TEXT,
      fontStyle: 'normal',
      color: colors.textMuted,
      marginTop: SPACING.sm,
    },
    dl: { ...BLOCK_MARGINS, ...COMPACT_TEXT, flexDirection: 'row', flexWrap: 'wrap' },
    dt: {
      ...factCell,
      width: '40%',
      paddingRight: SPACING.md,
      color: colors.textMuted,
      fontFamily: FONTS.sans,
      fontSize: CAPTION_TEXT.fontSize,
      fontWeight: 'normal',
    },
    dd: { ...factCell, width: '58%', flexGrow: 1, marginLeft: 0 },
    caption: { ...label, marginBottom: SPACING.sm },
    th: { ...tableCell, ...label, backgroundColor: colors.surfaceMuted },
    td: tableCell,
  };
}

function createPanelStyle(colors: Colors): MixedStyleDeclaration {
  return { padding: SPACING.md, borderRadius: RADIUS, backgroundColor: colors.surfaceMuted };
}

export function createEngineConfig(colors: Colors, fontScale: number): TRenderEngineConfig {
  return {
    // The library declares these six in defaultProps, which React 19 ignores in phone bundles.
    enableUserAgentStyles: true,
    enableCSSInlineProcessing: true,
    emSize: BODY_TEXT.fontSize,
    baseStyle: { ...BODY_TEXT, color: colors.text },
    systemFonts: [...defaultSystemFonts, ...Object.values(FONTS)],
    fallbackFonts: defaultFallbackFonts,

    tagsStyles: createTagStyles(colors, fontScale),
    classesStyles: {
      note: { ...COMPACT_TEXT, fontFamily: FONTS.serifItalic, color: colors.textMuted },
      formula: { ...createPanelStyle(colors), textAlign: 'center' },
    },
    customHTMLElementModels: {
      caption: defaultHTMLElementModels.caption.extend({ contentModel: HTMLContentModel.block }),
    },
  };
}
