import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalizedText } from '@/catalog/localizedText';
import { AppText } from '@/design-system/components/AppText';
import { BottomBarButton } from '@/design-system/components/BottomBarButton';
import { Callout } from '@/design-system/components/Callout';
import { Card } from '@/design-system/components/Card';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';

import { SentencePicker } from './SentencePicker';
import { getSelectedText, OTHER_LANGUAGES, type TextSelection } from '../domain/playbackItems';

interface TextActionsProps {
  selection: TextSelection;
  onSelect: (selection: TextSelection) => void;
  onSpeak: () => void;
  onClose: () => void;
}

export function TextActions({
  selection,
  onSelect,
  onSpeak,
  onClose,
}: TextActionsProps): ReactElement {
  const { t } = useTranslation('detail', { keyPrefix: 'textActions' });
  const { script } = useTheme();
  const { copyText } = useServices();
  const showToast = useShowToast();
  const [isTranslated, setIsTranslated] = useState(false);
  const otherLanguage = OTHER_LANGUAGES[selection.language];

  function copySelection(): void {
    onClose();
    copyText(getSelectedText(selection, script)).then(
      () => showToast({ message: t('copied') }),
      () => showToast({ message: t('copyFailed') }),
    );
  }

  function speakSelection(): void {
    onClose();
    onSpeak();
  }

  return (
    <>
      <Card className="flex-row py-1">
        <BottomBarButton icon="copy-outline" label={t('copy')} onPress={copySelection} />
        <BottomBarButton icon="volume-medium-outline" label={t('speak')} onPress={speakSelection} />
        <BottomBarButton
          icon="language-outline"
          label={t('translate')}
          aria-expanded={isTranslated}
          isActive={isTranslated}
          onPress={() => setIsTranslated(!isTranslated)}
        />
      </Card>
      {isTranslated && (
        <Callout
          title={t(`translation.${otherLanguage}`)}
          tag={selection.sentenceIndex === undefined ? undefined : t('wholeParagraph')}
        >
          <AppText
            selectable
            variant={otherLanguage === 'zh' ? 'readingChinese' : 'readingSecondary'}
            accessibilityLanguage={otherLanguage}
          >
            {getLocalizedText(selection.text, otherLanguage, script)}
          </AppText>
        </Callout>
      )}
      <SentencePicker selection={selection} onSelect={onSelect} />
    </>
  );
}
