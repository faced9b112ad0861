import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { AppText } from '@/design-system/components/AppText';

import type { CardLine, CardTitle } from '../../domain/cardContent';
import type { Bounds } from '../../domain/geometry';
import { computeBalancedWidth, estimateTextWidth } from '../../domain/textWidth';
import type { CardPalette } from '../palettes';

const TITLE_LINE_HEIGHT = 1.36;
const ANNOTATION_SCALE = 0.5;
const ANNOTATION_GAP = '  ';
const NOTE_GAP = 12;
const TEXT_METRICS = {
  fact: {
    zh: { fontSize: 42, lineHeight: 66, letterSpacing: 5 },
    en: { fontSize: 37, lineHeight: 54, letterSpacing: 0 },
  },
  note: {
    zh: { fontSize: 33, lineHeight: 56, letterSpacing: 1 },
    en: { fontSize: 29, lineHeight: 44, letterSpacing: 0 },
  },
};

export interface CaptionProps {
  bounds: Bounds;
  scale: number;
  palette: CardPalette;
  title: CardTitle;
  /** The title shrinks from this size until it fits on one line. */
  maxTitleSize?: number;
  facts?: readonly CardLine[];
  /** Smaller paragraphs below `facts`. */
  notes?: readonly CardLine[];
  textAlign?: 'left' | 'center';
}

/** The text layer of a card, centred vertically in `bounds`. It is native text, which wraps. */
export function Caption({
  bounds,
  scale,
  palette,
  title,
  maxTitleSize = 100,
  facts = [],
  notes = [],
  textAlign = 'center',
}: CaptionProps): ReactElement {
  const annotation = title.annotation === null ? '' : ANNOTATION_GAP + title.annotation;
  const titleWidth =
    estimateTextWidth(title.text) + estimateTextWidth(annotation) * ANNOTATION_SCALE;
  const titleSize = Math.min(maxTitleSize, bounds.width / titleWidth) * scale;
  const titleStyle: TextStyle = {
    color: palette.title,
    fontSize: titleSize,
    lineHeight: titleSize * TITLE_LINE_HEIGHT,
    textAlign,
  };

  function renderLine({ language, text }: CardLine, kind: keyof typeof TEXT_METRICS): ReactElement {
    const { fontSize, lineHeight, letterSpacing } = TEXT_METRICS[kind][language];
    const width =
      kind === 'note' && language === 'zh'
        ? computeBalancedWidth(text, fontSize + letterSpacing, bounds.width)
        : bounds.width;
    return (
      <AppText
        key={text}
        face="serif"
        style={{
          width: width * scale,
          color: palette.text,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          letterSpacing: letterSpacing * scale,
          textAlign,
        }}
      >
        {text}
      </AppText>
    );
  }

  return (
    <View
      className="absolute justify-center"
      style={{
        left: bounds.x * scale,
        top: bounds.y * scale,
        width: bounds.width * scale,
        height: bounds.height * scale,
      }}
    >
      <AppText face={title.needsSystemFont ? 'system' : 'serifBold'} style={titleStyle}>
        {title.text}
        {annotation !== '' && (
          <AppText
            face="serif"
            style={[titleStyle, { color: palette.text, fontSize: titleSize * ANNOTATION_SCALE }]}
          >
            {annotation}
          </AppText>
        )}
      </AppText>
      {facts.map((line) => renderLine(line, 'fact'))}
      {facts.length > 0 && notes.length > 0 && (
        <View
          className="self-center opacity-50"
          style={{
            width: 72 * scale,
            height: 3 * scale,
            marginTop: 34 * scale,
            marginBottom: 22 * scale,
            backgroundColor: palette.text,
          }}
        />
      )}
      {notes.length > 0 && (
        <View
          className="items-center"
          style={{ marginTop: NOTE_GAP * scale, gap: NOTE_GAP * scale }}
        >
          {notes.map((line) => renderLine(line, 'note'))}
        </View>
      )}
    </View>
  );
}
