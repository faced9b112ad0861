import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSurname } from '@/catalog/surnames';
import { getCharacters, getStrokeCount } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { ColorName } from '@/design-system/tokens/colors';

interface Fact {
  value: string;
  caption: string;
  color?: ColorName;
}

export function KeyFacts({ surname }: { surname: Surname }): ReactElement {
  const { t } = useTranslation(['detail', 'catalog', 'vocabulary']);
  const { script } = useTheme();
  const isCompact = useIsCompact();
  const { popRank, countedWithId, classicIndex, element } = surname;
  const strokeCount = getStrokeCount(surname, script);
  const formatPosition = (count: number): string => t('catalog:position', { count, ordinal: true });

  const facts: Fact[] = [
    countedWithId === null
      ? {
          value: popRank === null ? t('fact.unrankedValue') : formatPosition(popRank),
          caption: t('fact.rank'),
        }
      : { value: getCharacters(getSurname(countedWithId), script), caption: t('fact.countedWith') },
    classicIndex === null
      ? { value: t('fact.extendedValue'), caption: t('fact.extended') }
      : { value: formatPosition(classicIndex), caption: t('fact.classic') },
    { value: String(strokeCount), caption: t('fact.strokes', { count: strokeCount }) },
    {
      value: t(`vocabulary:element.${element}`, { lng: 'zh-Hans' }),
      caption: t('fact.element', { element: t(`vocabulary:element.${element}`) }),
      color: element,
    },
  ];

  return (
    <Card className={clsx('flex-row gap-y-3 py-2.5', isCompact && 'flex-wrap')}>
      {facts.map(({ value, caption, color }, index) => (
        <View
          key={index}
          accessible
          className={clsx(
            'items-center border-outline px-2',
            isCompact ? 'w-1/2' : 'shrink grow',
            (isCompact ? index % 2 === 1 : index > 0) && 'border-l',
          )}
        >
          <AppText variant="heading" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="foregroundMuted" className="text-center">
            {caption}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
