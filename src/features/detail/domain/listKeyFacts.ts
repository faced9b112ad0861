import type { i18n as I18n } from 'i18next';

import { getSurname } from '@/catalog/surnames';
import { getCharacters, getStrokeCount, getSurnameLabel } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import type { ColorName } from '@/design-system/tokens/colors';
import type { Script, UiLanguage } from '@/i18n/languages';

interface KeyFact {
  value: string;
  caption: string;
  color?: ColorName;
}

export function listKeyFacts(
  i18n: I18n,
  surname: Surname,
  script: Script,
  lng: UiLanguage,
): KeyFact[] {
  const t = i18n.getFixedT(lng, ['detail', 'catalog', 'vocabulary']);
  const { popRank, countedWithId, classicIndex, element } = surname;
  const strokeCount = getStrokeCount(surname, script);
  const formatPosition = (count: number): string => t('catalog:position', { count, ordinal: true });

  function getRankFact(): KeyFact {
    if (popRank !== null) return { value: formatPosition(popRank), caption: t('fact.rank') };
    if (countedWithId === null)
      return { value: t('fact.unrankedValue'), caption: t('fact.unranked') };
    const formatName = lng === 'en' ? getSurnameLabel : getCharacters;
    return {
      value: formatName(getSurname(countedWithId), script),
      caption: t('fact.countedWith'),
    };
  }

  return [
    getRankFact(),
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
}
