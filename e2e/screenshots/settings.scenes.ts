import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';
import { scrollToHeading } from '../support/scrollToHeading';

defineScenes({
  'settings-top': { path: 'settings', settings: { mySurnameId: getSurnameId('欧阳') } },
  'settings-language': {
    path: 'settings',
    prepareScene: (page, t) => page.getByRole('button', { name: t('onboarding:language') }).click(),
  },
  'settings-reading': {
    path: 'settings',
    settings: { readingMode: 'en', mySurnameId: getSurnameId('陈') },
    prepareScene: async (page, t) => {
      // The screen is too short to scroll until its deferred sections have rendered.
      await page.getByRole('heading', { name: t('settings:section.guides') }).waitFor();
      await scrollToHeading(page, t('settings:section.reading'));
    },
  },
  'settings-pronunciation': {
    path: 'settings',
    prepareScene: (page, t) =>
      page.getByRole('button', { name: t('settings:phoneticSystem.label') }).click(),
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
  'settings-reminder-revoked': {
    path: 'settings',
    settings: { notifyTime: '08:30' },
    prepareScene: (page, t) => page.getByText(t('settings:reminder.revoked')).waitFor(),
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
      page.getByText(t('usageGuide:topic.search.title'), { exact: true }).last().click(),
  },
  'settings-privacy': { path: 'privacy' },
});
