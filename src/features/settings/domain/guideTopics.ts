import type { IconName } from '@/design-system/components/Icon';
import type { Accent } from '@/design-system/tokens/colors';
import type { usageGuide } from '@/i18n/messages/usageGuide';
import type { RootParamList } from '@/routes/params';

type GuideMessages = (typeof usageGuide)['en'];

type Destination = {
  [Name in keyof RootParamList]: { name: Name; params?: RootParamList[Name] };
}[keyof RootParamList];

export interface GuideTopic {
  name: keyof GuideMessages['topic'];
  icon: IconName;
  destination: Destination;
}

interface GuideGroup {
  name: keyof GuideMessages['group'];
  tint: Accent;
  topics: GuideTopic[];
}

/** A topic that needs a surname opens the one with `surnameId`. */
export function listGuideGroups(surnameId: number): GuideGroup[] {
  const params = { surnameId };
  return [
    {
      name: 'read',
      tint: 'red',
      topics: [
        {
          name: 'home',
          icon: 'sunny-outline',
          destination: { name: 'Tabs', params: { screen: 'Home' } },
        },
        { name: 'search', icon: 'search-outline', destination: { name: 'Search' } },
        { name: 'handwriting', icon: 'hand-left-outline', destination: { name: 'Handwriting' } },
        {
          name: 'browse',
          icon: 'grid-outline',
          destination: { name: 'Tabs', params: { screen: 'Browse' } },
        },
        { name: 'detail', icon: 'book-outline', destination: { name: 'Detail', params } },
      ],
    },
    {
      name: 'study',
      tint: 'teal',
      topics: [
        { name: 'recite', icon: 'volume-medium-outline', destination: { name: 'Recite' } },
        { name: 'academy', icon: 'school-outline', destination: { name: 'Academy' } },
        { name: 'tracer', icon: 'brush-outline', destination: { name: 'Tracer', params } },
        { name: 'stats', icon: 'bar-chart-outline', destination: { name: 'Stats' } },
        { name: 'naming', icon: 'leaf-outline', destination: { name: 'Naming' } },
      ],
    },
    {
      name: 'keep',
      tint: 'gold',
      topics: [
        {
          name: 'favourites',
          icon: 'bookmark-outline',
          destination: { name: 'Tabs', params: { screen: 'Favourites' } },
        },
        { name: 'notes', icon: 'create-outline', destination: { name: 'Notes' } },
        { name: 'shareCard', icon: 'share-outline', destination: { name: 'ShareCard', params } },
        { name: 'system', icon: 'apps-outline', destination: { name: 'WidgetGuide' } },
        { name: 'data', icon: 'archive-outline', destination: { name: 'DataHub' } },
      ],
    },
  ];
}
