import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

/** The reading and the gloss. The reading is the subject of study, so `showPinyin` does not apply. */
export function ReadingSummary({ surname }: { surname: Surname }): ReactElement {
  const { showGlosses } = useReadingPreferences();
  const phoneticSystem = useSetting('phoneticSystem');
  return (
    <View className="gap-1">
      <AppText variant="display" className="text-center">
        {surname[phoneticSystem]}
      </AppText>
      {showGlosses && surname.englishMeaning !== null && (
        <AppText color="foregroundMuted" className="text-center">
          {surname.englishMeaning}
        </AppText>
      )}
    </View>
  );
}
