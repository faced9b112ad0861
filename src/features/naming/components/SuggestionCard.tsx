import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BilingualText } from '@/catalog/components/BilingualText';
import { getChineseText } from '@/catalog/localizedText';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { IconButton } from '@/design-system/components/IconButton';
import { Tag } from '@/design-system/components/Tag';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { CitationQuote } from './CitationQuote';
import { ShortlistButton } from './ShortlistButton';
import { formatFullName, formatReading } from '../domain/nameText';
import type { FullName } from '../domain/types';

interface SuggestionCardProps {
  name: FullName;
  onShare: (name: FullName) => void;
}

export function SuggestionCard({ name, onShare }: SuggestionCardProps): ReactElement {
  const { t } = useTranslation(['naming', 'vocabulary']);
  const preferences = useReadingPreferences();
  const { hanzi, characters, gender, meaning, citation } = name.givenName;
  const fullName = formatFullName(name, preferences.script);
  const reading = formatReading(name, preferences);

  return (
    <Card className="gap-3 p-4">
      <View>
        <View className="-mr-2 flex-row items-center">
          <AppText role="heading" variant="display" accessibilityLanguage="zh" className="flex-1">
            {fullName}
          </AppText>
          <IconButton
            variant="plain"
            icon="share-outline"
            color="foregroundMuted"
            label={t('share.title', { name: fullName })}
            onPress={() => onShare(name)}
          />
          <ShortlistButton surnameId={name.surname.id} givenName={hanzi} fullName={fullName} />
        </View>
        {reading !== null && (
          <AppText variant="readingSecondary" color="foregroundMuted">
            {reading}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {characters.map((character, index) => (
          <Tag
            key={index}
            label={`${getChineseText(character, preferences.script)} · ${t(`vocabulary:element.${character.element}`)}`}
            color={character.element}
            outlineColor={character.element}
          />
        ))}
        <Tag label={t(`gender.${gender}`)} />
      </View>
      <BilingualText text={meaning} size="note" />
      {citation && <CitationQuote name={name} citation={citation} />}
    </Card>
  );
}
