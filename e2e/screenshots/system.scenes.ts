import { SURNAMES } from '@/catalog/surnames';
import { getSurnameId } from '@dev/getSurnameId';
import { addKnownCards } from '@dev/studySeeds';

import { defineScenes } from '../support/defineScenes';
import { scrollToHeading } from '../support/scrollToHeading';

const KNOWN_NAMES = SURNAMES.slice(0, 128).map(({ hanzi }) => hanzi);

function createScrolledScene(path, headingKey) {
  return { path, prepareScene: (page, t) => scrollToHeading(page, t(headingKey)) };
}

defineScenes({
  'app-icon': { path: 'settings/icon' },
  'not-found': { path: 'surname/9999' },
  'widget-guide': {
    path: 'guide/widgets',
    settings: { mySurnameId: getSurnameId('欧阳'), streak: { count: 12, lastDate: '2027-01-08' } },
    addRecords: (data, now) => addKnownCards(data, KNOWN_NAMES, now),
  },
  'widget-guide-new-user': { path: 'guide/widgets' },
  'widget-guide-home-screen': createScrolledScene(
    'guide/widgets',
    'systemGuides:ios.homeScreen.title',
  ),
  'widget-guide-lock-screen': createScrolledScene('guide/widgets', 'systemGuides:lockScreen.title'),
  'shortcut-guide': { path: 'guide/shortcuts' },
  'shortcut-guide-controls': {
    path: 'guide/shortcuts',
    prepareScene: async (page, t) => {
      await page.getByText(t('systemGuides:links.note')).waitFor();
      await scrollToHeading(page, t('systemGuides:ios.controls.title'));
    },
  },
  'shortcut-guide-links': createScrolledScene('guide/shortcuts', 'systemGuides:links.title'),
  'shortcut-guide-voice': createScrolledScene('guide/shortcuts', 'systemGuides:ios.voice.title'),
});
