import { academy } from './messages/academy';
import { browse } from './messages/browse';
import { catalog } from './messages/catalog';
import { common } from './messages/common';
import { dataHub } from './messages/dataHub';
import { detail } from './messages/detail';
import { favourites } from './messages/favourites';
import { handwriting } from './messages/handwriting';
import { home } from './messages/home';
import { naming } from './messages/naming';
import { notes } from './messages/notes';
import { onboarding } from './messages/onboarding';
import { provinces } from './messages/provinces';
import { recite } from './messages/recite';
import { search } from './messages/search';
import { settings } from './messages/settings';
import { shareCard } from './messages/shareCard';
import { speech } from './messages/speech';
import { stats } from './messages/stats';
import { study } from './messages/study';
import { systemGuides } from './messages/systemGuides';
import { systemIntegration } from './messages/systemIntegration';
import { tracer } from './messages/tracer';
import { usageGuide } from './messages/usageGuide';
import { vocabulary } from './messages/vocabulary';
import { widgets } from './messages/widgets';

export const NAMESPACES = {
  academy,
  browse,
  catalog,
  common,
  dataHub,
  detail,
  favourites,
  handwriting,
  home,
  naming,
  notes,
  onboarding,
  provinces,
  recite,
  search,
  settings,
  shareCard,
  speech,
  stats,
  study,
  systemGuides,
  systemIntegration,
  tracer,
  usageGuide,
  vocabulary,
  widgets,
};
