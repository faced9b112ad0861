import type { IconName } from '@/design-system/components/Icon';
import type { Accent } from '@/design-system/tokens/colors';
import type { usageGuide } from '@/i18n/messages/usageGuide';

type GuideMessages = (typeof usageGuide)['en'];

export interface GuideTopic {
  name: keyof GuideMessages['topic'];
  icon: IconName;
  /** The deep-link path of the screen that the topic describes. */
  path: string;
}

export interface GuideGroup {
  name: keyof GuideMessages['group'];
  tint: Accent;
  topics: GuideTopic[];
}

/** A topic that needs a surname opens the one with `surnameId`. */
export function listGuideGroups(surnameId: number): GuideGroup[] {
  const surnamePath = `/surname/${surnameId}`;
  return [
    {
      name: 'read',
      tint: 'red',
      topics: [
        { name: 'home', icon: 'sunny-outline', path: '/home' },
        { name: 'mySurname', icon: 'person-outline', path: '/picker/mySurname' },
        { name: 'search', icon: 'search-outline', path: '/search' },
        { name: 'handwriting', icon: 'hand-left-outline', path: '/handwriting' },
        { name: 'browse', icon: 'grid-outline', path: '/browse' },
        { name: 'detail', icon: 'book-outline', path: surnamePath },
      ],
    },
    {
      name: 'study',
      tint: 'teal',
      topics: [
        { name: 'recite', icon: 'volume-medium-outline', path: '/recite' },
        { name: 'academy', icon: 'school-outline', path: '/academy' },
        { name: 'tracer', icon: 'brush-outline', path: `${surnamePath}/trace` },
        { name: 'stats', icon: 'bar-chart-outline', path: '/stats' },
      ],
    },
    {
      name: 'keep',
      tint: 'gold',
      topics: [
        { name: 'favourites', icon: 'bookmark-outline', path: '/favourites' },
        { name: 'notes', icon: 'create-outline', path: '/notes' },
        { name: 'shareCard', icon: 'share-outline', path: `${surnamePath}/share` },
        { name: 'naming', icon: 'leaf-outline', path: '/naming' },
        { name: 'system', icon: 'apps-outline', path: '/guide/widgets' },
        { name: 'data', icon: 'archive-outline', path: '/data' },
      ],
    },
  ];
}
