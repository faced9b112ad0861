import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../tokens/colors';

interface TagProps {
  label: string;
  color?: ColorName;
  outlineColor?: ColorName;
}

/** A non-interactive pill. */
export function Tag({
  label,
  color = 'foregroundMuted',
  outlineColor = 'outlineStrong',
}: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="shrink rounded-md border px-2.5 py-0.5"
      style={{ borderColor: colors[outlineColor] }}
    >
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}
