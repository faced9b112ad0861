// The widget library calls this component outside React, where compiled hooks throw.
'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';

interface AndroidWidgetTextProps {
  text: string;
  fontSize: number;
  color: string;
  isBold?: boolean;
  maxLines?: number;
}

export function AndroidWidgetText({
  text,
  fontSize,
  color,
  isBold = false,
  maxLines = 1,
}: AndroidWidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes the size of a widget, so scaled text would be clipped.
      allowFontScaling={false}
      style={{ fontSize, color: color as HexColor, fontWeight: isBold ? 'bold' : 'normal' }}
    />
  );
}
