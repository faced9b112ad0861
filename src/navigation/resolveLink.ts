import { getStateFromPath } from '@react-navigation/native';

import { selectDailyPick } from '@/catalog/dailyPick';
import type { LocalDate } from '@/platform/localDate';
import type { RootParamList } from '@/routes/params';
import { SCREEN_PATHS } from '@/routes/paths';
import { SURNAME_COUNT } from '@/user-data/settings';

import { LINK_PARAM_SCHEMAS } from './linkParams';

export interface LinkRoute {
  name: keyof RootParamList;
  params?: object;
}

interface LinkContext {
  today: LocalDate;
  /** Returns a number in [0, 1). */
  random: () => number;
}

const NOT_FOUND: LinkRoute = { name: 'NotFound' };

function isDecodable(path: string): boolean {
  try {
    decodeURIComponent(path);
    return true;
  } catch {
    return false;
  }
}

function matchScreenPath(path: string): LinkRoute {
  const route = getStateFromPath<RootParamList>(path, { screens: SCREEN_PATHS })?.routes[0];
  if (!route) return NOT_FOUND;
  const name = route.name as keyof RootParamList;
  if (name === 'Tabs') return { name, params: { screen: route.state?.routes[0]?.name } };

  const schema = LINK_PARAM_SCHEMAS[name];
  if (!schema) return { name };
  const result = schema.safeParse(route.params ?? {});
  return result.success ? { name, params: result.data } : NOT_FOUND;
}

/** Returns the route that the deep link `path` opens, or `null` when `path` is empty. */
export function resolveLink(path: string, { today, random }: LinkContext): LinkRoute | null {
  const pathname = path.replace(/\?.*/, '').split('/').filter(Boolean).join('/');
  switch (pathname) {
    case '':
      return null;
    case 'daily':
      return { name: 'Detail', params: { surnameId: selectDailyPick(today).surname.id } };
    case 'random':
      return { name: 'Detail', params: { surnameId: 1 + Math.floor(random() * SURNAME_COUNT) } };
    default:
      return isDecodable(path) ? matchScreenPath(path) : NOT_FOUND;
  }
}
