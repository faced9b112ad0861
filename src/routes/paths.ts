import type { PathConfigMap } from '@react-navigation/native';

import type { RootParamList } from './params';

export const LINK_PREFIX = 'xingyuan://';

const parse = { surnameId: Number, line: Number };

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
  Bucket: { path: 'browse/:dimension/:bucketKey', parse },
  Credits: 'credits',
  DataHub: 'data',
  Detail: { path: 'surname/:surnameId', parse },
  Handwriting: 'handwriting',
  History: 'history',
  HomeShortcuts: 'settings/shortcuts',
  Naming: { path: 'naming', parse },
  NoteEditor: { path: 'surname/:surnameId/note', parse },
  Notes: 'notes',
  NotFound: 'not-found',
  Onboarding: 'onboarding',
  Privacy: 'privacy',
  Progress: 'progress',
  Recite: { path: 'recite', parse },
  Round: 'academy/:mode',
  Search: 'search',
  ShareCard: { path: 'surname/:surnameId/share', parse },
  ShortcutGuide: 'guide/shortcuts',
  Shortlist: 'naming/shortlist',
  Stats: 'stats',
  SurnamePicker: 'picker/:purpose',
  Tracer: { path: 'surname/:surnameId/trace', parse },
  UsageGuide: 'guide/usage',
  WidgetGuide: 'guide/widgets',
};
