import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useScrollToSelection } from '@/design-system/hooks/useScrollToSelection';

import { SectionLink } from './SectionLink';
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
    <View role="tablist" aria-label={t('sectionLinks')}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="min-h-touch grow justify-center px-1.5"
      >
        {sections.map((name) => (
          <View key={name} onLayout={(event) => recordItemLayout(name, event)}>
            <SectionLink
              name={name}
              label={t(`section.${name}`)}
              isActive={name === activeSection}
              onSelect={onSelect}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
