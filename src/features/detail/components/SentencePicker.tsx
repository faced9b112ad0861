import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedText } from '@/catalog/localizedText';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { OptionList } from '@/design-system/components/OptionList';
import { Overline } from '@/design-system/components/Overline';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { splitSentences } from '@/speech/splitSentences';

import type { TextSelection } from '../domain/playbackItems';

interface SentencePickerProps {
  selection: TextSelection;
  onSelect: (selection: TextSelection) => void;
}

export function SentencePicker({ selection, onSelect }: SentencePickerProps): ReactElement {
  const { t } = useTranslation('detail', { keyPrefix: 'textActions' });
  const { script } = useTheme();
  const paragraph = getLocalizedText(selection.text, selection.language, script);
  const sentences = splitSentences(paragraph, selection.language);

  if (sentences.length === 1) {
    return (
      <Card className="p-4">
        <AppText>{paragraph}</AppText>
      </Card>
    );
  }

  return (
    <>
      <Overline title={t('scope')} />
      <OptionList
        label={t('scope')}
        options={[
          { value: undefined, label: t('wholeParagraph') },
          ...sentences.map((label, index) => ({ value: index, label })),
        ]}
        value={selection.sentenceIndex}
        onChange={(sentenceIndex) => onSelect({ ...selection, sentenceIndex })}
      />
    </>
  );
}
