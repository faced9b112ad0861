import {
  CommonActions,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { Linking } from 'react-native';

import { formatLocalDate } from '@/platform/localDate';
import type { RootParamList } from '@/routes/params';
import { LINK_PREFIX, SCREEN_PATHS } from '@/routes/paths';
import { useSetting } from '@/user-data/hooks';

import { resolveLink, type LinkRoute } from './resolveLink';

/** These screens follow a change of parameters. Others would keep stale state, such as a draft. */
const REUSABLE_SCREENS: readonly LinkRoute['name'][] = ['Detail', 'Recite', 'Search', 'Tabs'];

/** Returns the stack that `path` opens at a cold start: its screen above Home. */
function getStateFromPath(path: string): { routes: LinkRoute[] } | undefined {
  const route = resolveLink(path, { today: formatLocalDate(Date.now()), random: Math.random });
  if (!route) return undefined;
  return { routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route] };
}

/** Returns the action that opens `route` while the app is running. */
function createLinkAction({ name, params }: LinkRoute): CommonActions.Action {
  const action: NavigationAction =
    params === undefined || REUSABLE_SCREENS.includes(name)
      ? CommonActions.navigate(name, params, { pop: name === 'Tabs' })
      : StackActions.push(name, params);
  // The option's type lists only common actions, but the root stack receives any action.
  return action as CommonActions.Action;
}

export function useLinkingOptions({
  ignoreInitialUrl,
}: {
  ignoreInitialUrl: boolean;
}): LinkingOptions<RootParamList> {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  return useMemo(
    () => ({
      prefixes: [LINK_PREFIX],
      config: { screens: SCREEN_PATHS },
      // The default has a timeout of 150 ms, which drops the link on a slow cold start.
      getInitialURL: () => (ignoreInitialUrl ? null : Linking.getInitialURL()),
      getStateFromPath,
      // Without an action the stack is reset to `routes`, which replaces Onboarding with Home.
      getActionFromState: ({ routes }) =>
        hasCompletedOnboarding ? createLinkAction(routes.at(-1) as LinkRoute) : undefined,
    }),
    [ignoreInitialUrl, hasCompletedOnboarding],
  );
}
