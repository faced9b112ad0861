import type { Source } from '@/catalog/types';

import type { Localizer } from '../content/createLocalizer';
import type { Content } from '../content/loadContent';

export function buildSources(
  { sources }: Content,
  { localizeText }: Localizer,
): Record<string, Source> {
  return Object.fromEntries(
    Array.from(sources, ([id, { title, credit, licence }]) => [
      id,
      { title: localizeText(title), credit: localizeText(credit), licence },
    ]),
  );
}
