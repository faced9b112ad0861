import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { getHomographQualifier } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

interface CharacterPromptProps {
  surname: Surname;
  size: number;
  showReading?: boolean;
}

export function CharacterPrompt({
  surname,
  size,
  showReading = false,
}: CharacterPromptProps): ReactElement {
  const { script, phoneticSystem } = useReadingPreferences();
  const qualifier = getHomographQualifier(surname, script);
  return (
    <View className="items-center gap-1">
      {showReading && phoneticSystem !== null && (
        <AppText color="foregroundMuted">{surname[phoneticSystem]}</AppText>
      )}
      <SurnameGrid surname={surname} size={size} />
      {qualifier !== null && (
        <AppText variant="heading" face="serif" color="foregroundMuted">
          {qualifier}
        </AppText>
      )}
    </View>
  );
}
