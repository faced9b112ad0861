// The widget library calls this component outside React, where compiled hooks throw.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';

import { AndroidWidgetGlyph } from './AndroidWidgetGlyph';
import { AndroidWidgetProgress } from './AndroidWidgetProgress';
import { AndroidWidgetText } from './AndroidWidgetText';
import type { WidgetColors, WidgetContent } from '../../widgetTypes';

const PADDING = 14;
const WIDE_MIN_WIDTH = 240;
/** The share of the width that the characters take beside the text. */
const WIDE_GLYPH_RATIO = 0.36;
const MIN_GLYPH_SIZE = 24;
/** The height of the title, the headline and the caption together. */
const FIXED_TEXT_HEIGHT = 62;
const BODY_LINE_HEIGHT = 19;

interface AndroidWidgetProps {
  content: WidgetContent;
  colors: WidgetColors;
  glyphSvg: string | null;
  /** In dp. A launcher can report 0 before its first layout. */
  size: { width: number; height: number };
}

/** The layout of each widget. The library calls it as a plain function, so it cannot use hooks. */
export function AndroidWidget({
  content,
  colors,
  glyphSvg,
  size,
}: AndroidWidgetProps): ReactElement {
  const { title, characters, headline, body, caption, progress } = content;
  const innerWidth = Math.max(MIN_GLYPH_SIZE, size.width - 2 * PADDING);
  const flexibleHeight = Math.max(MIN_GLYPH_SIZE, size.height - 2 * PADDING - FIXED_TEXT_HEIGHT);
  const isGlyphBeside = characters !== '' && size.width >= WIDE_MIN_WIDTH;
  const isGlyphAbove = characters !== '' && !isGlyphBeside;

  const glyph = (
    <AndroidWidgetGlyph
      characters={characters}
      svg={glyphSvg}
      color={colors.glyph}
      maxWidth={isGlyphBeside ? innerWidth * WIDE_GLYPH_RATIO : innerWidth}
      maxHeight={isGlyphBeside ? flexibleHeight + FIXED_TEXT_HEIGHT : flexibleHeight}
    />
  );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: colors.background as HexColor,
      }}
    >
      {isGlyphBeside && glyph}
      <FlexWidget
        style={{
          flex: 1,
          width: 0,
          height: 'match_parent',
          marginLeft: isGlyphBeside ? PADDING : 0,
        }}
      >
        <AndroidWidgetText text={title} fontSize={12} color={colors.accent} />
        <FlexWidget style={{ flex: 1, width: 'match_parent', justifyContent: 'center' }}>
          {isGlyphAbove && glyph}
          <AndroidWidgetText
            isBold
            text={headline}
            fontSize={progress === undefined ? 19 : 28}
            color={colors.foreground}
          />
          {!isGlyphAbove && (
            <AndroidWidgetText
              text={body}
              fontSize={13}
              color={colors.muted}
              maxLines={Math.floor(flexibleHeight / BODY_LINE_HEIGHT)}
            />
          )}
        </FlexWidget>
        {progress !== undefined && (
          <AndroidWidgetProgress progress={progress} width={innerWidth} colors={colors} />
        )}
        {caption !== '' && <AndroidWidgetText text={caption} fontSize={12} color={colors.muted} />}
      </FlexWidget>
    </FlexWidget>
  );
}
