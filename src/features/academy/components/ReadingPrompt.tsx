import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useSetting } from '@/user-data/hooks';

import { useDescribeTones } from '../hooks/useDescribeTones';

const FONT_SIZE_RATIO = 0.28;
const LINE_HEIGHT_RATIO = 0.4;

interface ReadingPromptProps {
  surname: Surname;
  height: number;
}

/** The reading is the subject of the question, so the `showPinyin` setting does not apply. */
export function ReadingPrompt({ surname, height }: ReadingPromptProps): ReactElement {
  const reading = surname[useSetting('phoneticSystem')];
  const describeTones = useDescribeTones();
  return (
    <View
      accessible
      role="img"
      aria-label={`${reading}, ${describeTones(surname.pinyin)}`}
      className="justify-center rounded-lg bg-backgroundMuted px-4"
      style={{ height }}
    >
      <AppText
        face="serifBold"
        className="text-center"
        style={{ fontSize: height * FONT_SIZE_RATIO, lineHeight: height * LINE_HEIGHT_RATIO }}
      >
        {reading}
      </AppText>
    </View>
  );
}
