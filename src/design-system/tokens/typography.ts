export type FontFace = 'serif' | 'serifBold' | 'sans' | 'sansBold';

interface TextVariantDefinition {
  face: FontFace;
  fontSize: number;
  lineHeight: number;
  /** Upper bound of the text scale, for text in a bar or text that is already large. */
  maxScale?: number;
}

const MIN_FONT_SIZE = 12;

const TEXT_VARIANTS = {
  display: { face: 'serifBold', fontSize: 34, lineHeight: 44, maxScale: 1.2 },
  title: { face: 'serifBold', fontSize: 22, lineHeight: 30, maxScale: 1.4 },
  barTitle: { face: 'serifBold', fontSize: 19, lineHeight: 26, maxScale: 1.25 },
  heading: { face: 'serifBold', fontSize: 17, lineHeight: 24 },
  characterLarge: { face: 'serif', fontSize: 36, lineHeight: 48, maxScale: 1.3 },
  character: { face: 'serif', fontSize: 26, lineHeight: 36, maxScale: 1.3 },
  readingChinese: { face: 'serif', fontSize: 17, lineHeight: 30 },
  readingEnglish: { face: 'serif', fontSize: 17, lineHeight: 27 },
  readingSecondary: { face: 'serif', fontSize: 15, lineHeight: 24 },
  body: { face: 'sans', fontSize: 15, lineHeight: 23 },
  bodyStrong: { face: 'sansBold', fontSize: 15, lineHeight: 23 },
  button: { face: 'sansBold', fontSize: 15, lineHeight: 23, maxScale: 1.3 },
  label: { face: 'sans', fontSize: 14, lineHeight: 21 },
  labelStrong: { face: 'sansBold', fontSize: 14, lineHeight: 21 },
  caption: { face: 'sans', fontSize: 12, lineHeight: 18 },
  overline: { face: 'sans', fontSize: 12, lineHeight: 18 },
  barCaption: { face: 'sans', fontSize: 12, lineHeight: 17, maxScale: 1.25 },
  tabLabel: { face: 'sans', fontSize: 12, lineHeight: 17, maxScale: 1 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function scaleTextVariant(
  variant: TextVariant,
  textScale: number,
): Omit<TextVariantDefinition, 'maxScale'> {
  const definition: TextVariantDefinition = TEXT_VARIANTS[variant];
  const { face, fontSize, lineHeight, maxScale = Infinity } = definition;
  const scale = Math.max(Math.min(textScale, maxScale), MIN_FONT_SIZE / fontSize);
  return {
    face,
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
}
