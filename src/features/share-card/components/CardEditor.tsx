import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFamilySpelling } from '@/catalog/mySurname';
import type { Surname, SurnameDetail } from '@/catalog/types';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import type { ExportableImage } from '@/design-system/image-export/useImageExport';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { CardPreview } from './CardPreview';
import { ExportActions } from './ExportActions';
import { RatioPicker } from './RatioPicker';
import { SpellingRow } from './SpellingRow';
import { StylePicker } from './StylePicker';
import { ShareCard } from '../cards/ShareCard';
import { createCardContent, type CardGlyph } from '../domain/cardContent';
import { CARD_SIZES, formatFileName, type CardRatio, type CardStyle } from '../domain/cardFormats';
import { listKnownSpellings } from '../domain/familySpelling';

interface CardEditorProps {
  surname: Surname;
  detail: SurnameDetail;
  glyphs: readonly CardGlyph[];
}

export function CardEditor({ surname, detail, glyphs }: CardEditorProps): ReactElement {
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  const { isLandscape: hasSidePanel } = useWindowLayout();
  const [cardStyle, setCardStyle] = useState<CardStyle>('paper');
  const [ratio, setRatio] = useState<CardRatio>('4:5');
  const savedSpelling = useFamilySpelling(surname.id);
  const [familySpelling, setFamilySpelling] = useState(savedSpelling ?? '');

  const content = createCardContent({ i18n, surname, detail, glyphs, preferences, familySpelling });
  const cardProps = { cardStyle, content, ratio };
  const image: ExportableImage = {
    pixelSize: CARD_SIZES[ratio],
    fileName: formatFileName(surname, cardStyle, ratio),
    renderImage: (scale) => <ShareCard {...cardProps} scale={scale} />,
  };

  return (
    <View className="flex-1 flex-row">
      {hasSidePanel && (
        <View className="flex-1 border-r border-outline p-6">
          <CardPreview {...cardProps} />
        </View>
      )}
      <View className={hasSidePanel ? 'w-[400px]' : 'flex-1'}>
        <ScrollContent>
          {!hasSidePanel && <CardPreview {...cardProps} />}
          <View className="gap-3">
            <StylePicker
              content={content}
              layout={hasSidePanel ? 'grid' : 'row'}
              value={cardStyle}
              onChange={setCardStyle}
            />
            <RatioPicker value={ratio} onChange={setRatio} />
            <SpellingRow
              knownSpellings={listKnownSpellings(surname, detail)}
              value={familySpelling}
              onChange={setFamilySpelling}
            />
          </View>
        </ScrollContent>
        <View className="items-center border-t border-outline px-4 py-3">
          <View className="w-full max-w-reading">
            <ExportActions image={image} />
          </View>
        </View>
      </View>
    </View>
  );
}
