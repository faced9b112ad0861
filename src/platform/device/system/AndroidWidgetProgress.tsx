// The widget library calls this component outside React, where compiled hooks throw.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';

import type { WidgetColors } from '../../widgetTypes';

const BAR_STYLE = { height: 6, borderRadius: 3 };

interface AndroidWidgetProgressProps {
  /** From 0 to 1. */
  progress: number;
  width: number;
  colors: WidgetColors;
}

export function AndroidWidgetProgress({
  progress,
  width,
  colors,
}: AndroidWidgetProgressProps): ReactElement {
  const fillWidth = Math.max(BAR_STYLE.height, Math.round(width * progress));
  return (
    <FlexWidget
      style={{ ...BAR_STYLE, width, marginBottom: 4, backgroundColor: colors.outline as HexColor }}
    >
      {progress > 0 && (
        <FlexWidget
          style={{ ...BAR_STYLE, width: fillWidth, backgroundColor: colors.accent as HexColor }}
        />
      )}
    </FlexWidget>
  );
}
