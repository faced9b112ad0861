import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useScrollToSelection } from '@/design-system/hooks/useScrollToSelection';

import type { SectionName } from '../domain/sections';

interface SectionLinksProps {
  sections: readonly SectionName[];
  activeSection: SectionName;
  onSelect: (name: SectionName) => void;
}

export function SectionLinks({
  sections,
  activeSection,
  onSelect,
}: SectionLinksProps): ReactElement {
  const { t } = useTranslation('detail');
  const { scrollViewRef, recordItemLayout } = useScrollToSelection(activeSection);

  return (
    <View role="tablist" aria-label={t('sectionLinks')} className="border-b border-outline">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="min-h-touch grow justify-center px-1.5"
      >
        {sections.map((name) => {
          const isActive = name === activeSection;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              onLayout={(event) => recordItemLayout(name, event)}
              className="items-center px-2.5"
            >
              <View
                className={clsx(
                  'grow justify-center border-b-2',
                  isActive ? 'border-accent' : 'border-background',
                )}
              >
                <AppText
                  variant={isActive ? 'labelStrong' : 'label'}
                  color={isActive ? 'accent' : 'foregroundMuted'}
                >
                  {t(`section.${name}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
