import { Children, type ReactElement, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the only wrapper of Text.
import { Text, type TextProps, type TextStyle } from 'react-native';

import { splitFontRuns, type FontRun } from '../theme/fontRuns';
import { getFontFamily } from '../theme/fontSubsets';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../tokens/colors';
import { scaleTextVariant, type FontFace, type TextVariant } from '../tokens/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's face. Use `system` for user input, which the subsets do not cover. */
  face?: FontFace | 'system';
}

const OVERLINE_STYLE: TextStyle = { letterSpacing: 1.4, textTransform: 'uppercase' };

/**
 * Yoga can round a frame to a float just below the measured height. iOS then drops the last line, or
 * shrinks `adjustsFontSizeToFit` text to 4 pt (React Native issues 53450 and 52642). Lines that are
 * shorter by this many points measure the same number of pixels, and always fit.
 */
const LINE_HEIGHT_EPSILON = 0.01;

export function AppText({
  variant = 'body',
  color = 'foreground',
  face: faceOverride,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale, script } = useTheme();
  const { face: variantFace, fontSize, lineHeight } = scaleTextVariant(variant, textScale);
  const face = faceOverride ?? variantFace;
  const baseStyle: TextStyle = {
    color: colors[color],
    fontSize,
    lineHeight: lineHeight - LINE_HEIGHT_EPSILON,
    includeFontPadding: false,
    ...(variant === 'overline' && OVERLINE_STYLE),
  };

  let content = children;
  if (face !== 'system') {
    const runs = typeof children === 'string' ? splitFontRuns(children, script) : null;
    const baseSubset = runs?.[0]?.subset ?? 'latin';
    const renderRun = ({ text, subset }: FontRun, index: number): ReactNode =>
      subset === baseSubset ? (
        text
      ) : (
        <Text key={index} cssInterop={false} style={{ fontFamily: getFontFamily(face, subset) }}>
          {text}
        </Text>
      );
    baseStyle.fontFamily = getFontFamily(face, baseSubset);
    content =
      runs?.map(renderRun) ??
      Children.map(children, (child) =>
        typeof child === 'string' ? splitFontRuns(child, script).map(renderRun) : child,
      );
  }

  return (
    <Text
      // textScale already includes the system font scale, so the platform must not apply it again.
      allowFontScaling={false}
      // NativeWind wraps each Text in a component that resolves styles, even without a className.
      {...(!('className' in textProps) && { cssInterop: false })}
      style={[baseStyle, style]}
      {...textProps}
    >
      {content}
    </Text>
  );
}
