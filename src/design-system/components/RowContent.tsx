import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsCompact } from '../hooks/useIsCompact';
import { useTheme } from '../theme/ThemeContext';
import type { Accent, ColorName } from '../tokens/colors';

export interface RowContentProps {
  icon?: IconName;
  tint?: Accent;
  label: string;
  description?: string;
}

/** The layout of a settings row: a tinted icon, a label, and `children` at the trailing edge. */
export function RowContent({
  icon,
  tint = 'gold',
  label,
  description,
  labelColor,
  children,
}: RowContentProps & { labelColor?: ColorName; children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {icon && !isCompact && (
        <View
          className="h-8 w-8 items-center justify-center rounded-sm"
          style={{ backgroundColor: colors[`${tint}Soft`] }}
        >
          <Icon name={icon} color={tint} size="small" />
        </View>
      )}
      <View className="flex-1">
        <AppText color={labelColor}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="foregroundSubtle">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
