import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ClanName } from '@/catalog/types';
import { Chip } from '@/design-system/components/Chip';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { SpokenHighlight } from './SpokenHighlight';
import { createNamedText } from '../domain/paragraphs';
import { useTextActionProps } from '../hooks/useTextActionProps';

interface ClanNameChipProps {
  clanName: ClanName;
  label: string;
  onPress: () => void;
}

export function ClanNameChip({ clanName, label, onPress }: ClanNameChipProps): ReactElement {
  const { mode } = useReadingPreferences();
  const text = createNamedText(clanName);
  const textActionProps = useTextActionProps(() => text, mode === 'en' ? 'en' : 'zh');
  return (
    <View className="max-w-full">
      <SpokenHighlight text={text} />
      <Chip label={label} face="serif" onPress={onPress} {...textActionProps} />
    </View>
  );
}
