import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ClanName } from '@/catalog/types';
import { Chip } from '@/design-system/components/Chip';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { SpokenHighlight } from './SpokenHighlight';
import { createNamedText, getFirstLanguage } from '../domain/paragraphs';
import { useTextActionProps } from '../hooks/useTextActionProps';

interface ClanNameChipProps {
  clanName: ClanName;
  label: string;
  onPress: (clanName: ClanName) => void;
}

export const ClanNameChip = memo(function ClanNameChip({
  clanName,
  label,
  onPress,
}: ClanNameChipProps): ReactElement {
  const { mode } = useReadingPreferences();
  const text = createNamedText(clanName);
  const textActionProps = useTextActionProps(() => text, getFirstLanguage(mode));
  return (
    <View className="max-w-full">
      <SpokenHighlight text={text} shape="chip" />
      <Chip label={label} face="serif" onPress={() => onPress(clanName)} {...textActionProps} />
    </View>
  );
});
