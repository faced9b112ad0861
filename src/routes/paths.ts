import type { PathConfigMap } from '@react-navigation/native';

import type { RootParamList } from './params';

export const LINK_SCHEME = 'xingyuan';
export const LINK_PREFIX = `${LINK_SCHEME}://`;

export function createLink(path: string): string {
  return LINK_PREFIX + path;
}

export function createSurnameLink(surnameId: number): string {
  return createLink(`surname/${surnameId}`);
}

/** `navigation/linkParams.ts` validates and converts the parameters. */
export const SCREEN_PATHS: Required<PathConfigMap<RootParamList>> = {
  Tabs: {
    screens: {
      Home: 'home',
      Browse: 'browse',
      Study: 'study',
      Favourites: 'favourites',
      Settings: 'settings',
    },
  },
  Academy: 'academy',
  AppIcon: 'settings/icon',
  Bucket: 'browse/:dimension/:bucketKey',
  Credits: 'credits',
  DataHub: 'data',
  Detail: 'surname/:surnameId',
  Handwriting: 'handwriting',
  History: 'history',
  HomeShortcuts: 'settings/shortcuts',
  Naming: 'naming',
  NoteEditor: 'surname/:surnameId/note',
  Notes: 'notes',
  NotFound: 'not-found',
  Onboarding: 'onboarding',
  Privacy: 'privacy',
  Progress: 'progress',
  Recite: 'recite',
  Round: 'academy/:mode',
  Search: 'search',
  ShareCard: 'surname/:surnameId/share',
  ShortcutGuide: 'guide/shortcuts',
  Shortlist: 'naming/shortlist',
  Stats: 'stats',
  SurnamePicker: 'picker/:purpose',
  Tracer: 'surname/:surnameId/trace',
  UsageGuide: 'guide/usage',
  WidgetGuide: 'guide/widgets',
};
