import { memo, type PropsWithChildren, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type TextProps, useWindowDimensions } from 'react-native';
import {
  type CustomRendererProps,
  type RenderersProps,
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  type TBlock,
  TRenderEngineProvider,
} from 'react-native-render-html';

import { FigureRenderer } from '@/src/lib/components/encyclopedia/figure-renderer';
import { BODY_TEXT, createEngineConfig } from '@/src/lib/components/encyclopedia/html-styles';
import { TableRenderer } from '@/src/lib/components/encyclopedia/table-renderer';
import { WideContent } from '@/src/lib/components/encyclopedia/wide-content';
import { type LinkTarget, parseLink } from '@/src/lib/encyclopedia/links';
import { sanitizeHtml } from '@/src/lib/encyclopedia/sanitizer';
import { MAX_PANE_WIDTH } from '@/src/lib/theme/dimensions';
import { useTheme } from '@/src/lib/theme/theme';

function PreRenderer({ TDefaultRenderer, ...props }: CustomRendererProps<TBlock>): ReactNode {
  return (
    <WideContent>
      <TDefaultRenderer {...props} />
    </WideContent>
  );
}

// The library's own img renderer would request the image from its host.
const RENDERERS = {
  figure: FigureRenderer,
  img: FigureRenderer,
  pre: PreRenderer,
  table: TableRenderer,
};
const TEXT_PROPS: TextProps = { selectable: true, accessibilityLanguage: 'eu' };

/** Configures one render engine for every HtmlBlock below it. */
export function HtmlProvider({
  onOpenLink,
  children,
}: PropsWithChildren<{ onOpenLink: (target: LinkTarget) => void }>): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const engineConfig = useMemo(() => createEngineConfig(colors, fontScale), [colors, fontScale]);

  // Every block renders again when renderersProps changes, so it reads the callback from a ref.
  const onOpenLinkRef = useRef(onOpenLink);
  useEffect(() => {
    onOpenLinkRef.current = onOpenLink;
  });
  const renderersProps = useMemo<Partial<RenderersProps>>(
    () => ({
      a: {
        onPress: (_event, _resolvedUrl, { href = '' }) => {
          const target = parseLink(href);
          if (target) {
            onOpenLinkRef.current(target);
          }
        },
      },
      // The library centres a bullet on the unscaled line height.
      ul: { markerBoxStyle: { top: (BODY_TEXT.lineHeight * (fontScale - 1)) / 2 } },
    }),
    [fontScale],
  );

  return (
    <TRenderEngineProvider {...engineConfig}>
      <RenderHTMLConfigProvider
        renderers={RENDERERS}
        renderersProps={renderersProps}
        defaultTextProps={TEXT_PROPS}
      >
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}

export const HtmlBlock = memo(function HtmlBlock({ html }: { html: string }): ReactNode {
  return <RenderHTMLSource source={{ html: sanitizeHtml(html) }} contentWidth={MAX_PANE_WIDTH} />;
});
