import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

defineScenes({
  'settings-top': { path: 'settings', settings: { mySurnameId: getSurnameId('欧阳') } },
  'settings-language': {
    path: 'settings',
    prepareScene: (page, t) => page.getByRole('button', { name: t('onboarding:language') }).click(),
  },
  'settings-reminder': {
    path: 'settings',
    prepareScene: async (page, t) => {
      await page.context().grantPermissions(['notifications']);
      await page.getByRole('switch', { name: t('settings:reminder.label') }).click();
      await scrollToHeading(page, t('settings:section.notifications'));
    },
  },
  'settings-reminder-denied': {
    path: 'settings',
    prepareScene: async (page, t) => {
      await page.context().grantPermissions([]);
      await page.getByRole('switch', { name: t('settings:reminder.label') }).click();
      await scrollToHeading(page, t('settings:section.notifications'));
    },
  },
  'settings-offline': {
    path: 'settings',
    prepareScene: async (page, t) => {
      await page.waitForLoadState('networkidle');
      await page.context().setOffline(true);
      await scrollToHeading(page, t('settings:section.support'));
    },
  },
  'settings-shortcuts': {
    path: 'settings/shortcuts',
    settings: { shortcuts: ['recite', 'handwriting', 'academy', 'browse'] },
  },
  'settings-shortcuts-empty': { path: 'settings/shortcuts', settings: { shortcuts: [] } },
  'settings-usage-guide': {
    path: 'guide/usage',
    prepareScene: (page, t) =>
      page.getByRole('button', { name: t('usageGuide:topic.home.title'), exact: true }).click(),
  },
  'settings-privacy': { path: 'privacy' },
});
