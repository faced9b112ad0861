import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChineseText } from '@/catalog/localizedText';
import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useTheme } from '@/design-system/theme/ThemeContext';

const EXAMPLES = [
  { kind: 'spelling', icon: 'people-outline', tint: 'red', hans: 'Ng', hant: 'Ng' },
  { kind: 'character', icon: 'language-outline', tint: 'gold', hans: '欧阳', hant: '歐陽' },
  { kind: 'reading', icon: 'chatbubble-outline', tint: 'teal', hans: 'zhang', hant: 'ㄓㄤ' },
  { kind: 'fullName', icon: 'person-outline', tint: 'red', hans: 'Bruce Lee', hant: 'Bruce Lee' },
  { kind: 'meaning', icon: 'leaf-outline', tint: 'indigo', hans: 'forest', hant: 'forest' },
  { kind: 'hall', icon: 'home-outline', tint: 'gold', hans: '颍川堂', hant: '潁川堂' },
] as const;

export function SearchExamples({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation('search');
  const { script } = useTheme();
  return (
    <RowGroup title={t('examplesHeading')}>
      {EXAMPLES.map(({ kind, icon, tint, ...query }) => (
        <ActionRow
          key={kind}
          icon={icon}
          tint={tint}
          label={t(`example.${kind}`)}
          valueText={getChineseText(query, script)}
          onPress={() => onSelect(getChineseText(query, script))}
        />
      ))}
    </RowGroup>
  );
}
