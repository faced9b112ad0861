import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';

function createScrolledScene(path, headingKey) {
  return {
    path,
    prepareScene: (page, t) =>
      page
        .getByRole('heading', { name: t(headingKey) })
        .evaluate((heading) => heading.scrollIntoView()),
  };
}

defineScenes({
  'app-icon': { path: 'settings/icon' },
  'not-found': { path: 'surname/9999' },
  'widget-guide': {
    path: 'guide/widgets',
    settings: { mySurnameId: getSurnameId('欧阳'), streak: { count: 12, lastDate: '2027-01-08' } },
  },
  'widget-guide-new-user': { path: 'guide/widgets' },
  'widget-guide-steps': createScrolledScene('guide/widgets', 'systemGuides:lockScreen.title'),
  'shortcut-guide': { path: 'guide/shortcuts' },
  'shortcut-guide-voice': createScrolledScene('guide/shortcuts', 'systemGuides:ios.voice.title'),
});
