import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { CharacterCell } from './CharacterCell';
import { Icon } from './Icon';
import { TouchableCard } from './TouchableCard';
import { useIsCompact } from '../hooks/useIsCompact';
import { useTheme } from '../theme/ThemeContext';
import type { Accent, ColorName } from '../tokens/colors';

const ICON_SIZE = 36;

interface ActivityCardProps {
  /** One decorative character, which serves as the icon. */
  character: string;
  tint: Accent;
  title: string;
  description: string;
  status?: string;
  /** Defaults to `tint`. */
  statusColor?: ColorName;
  /** Replaces the chevron. `label` joins the accessibility label of the card. */
  trailing?: { label: string; content: ReactNode };
  onPress: () => void;
}

export function ActivityCard({
  character,
  tint,
  title,
  description,
  status,
  statusColor = tint,
  trailing,
  onPress,
}: ActivityCardProps): ReactElement {
  const { colors } = useTheme();
  const isTextBelow = useIsCompact();
  const text = (
    <>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="label" color="foregroundMuted">
        {description}
      </AppText>
      {status !== undefined && (
        <AppText variant="caption" face="sansBold" color={statusColor} className="pt-0.5">
          {status}
        </AppText>
      )}
    </>
  );

  return (
    <TouchableCard
      aria-label={[title, status, trailing?.label].filter(Boolean).join(', ')}
      accessibilityHint={description}
      onPress={onPress}
      className="grow justify-center gap-2 px-4 py-3"
    >
      <View className="flex-row items-center gap-3">
        <View
          aria-hidden
          className="rounded-md p-1.5"
          style={{ backgroundColor: colors[`${tint}Soft`] }}
        >
          <CharacterCell character={character} size={ICON_SIZE} face="serifBold" color={tint} />
        </View>
        <View className="flex-1">{!isTextBelow && text}</View>
        {trailing?.content ?? <Icon name="chevron-forward" size="small" color="foregroundSubtle" />}
      </View>
      {isTextBelow && <View>{text}</View>}
    </TouchableCard>
  );
}
