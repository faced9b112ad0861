import { CHART_NAMES } from '@/features/stats/domain/charts';

import { defineScenes } from '../support/defineScenes';

defineScenes(
  Object.fromEntries(
    CHART_NAMES.map((name) => [
      `stats-${name}`,
      {
        path: 'stats',
        prepareScene: (page, t) =>
          page.getByRole('radio', { name: t(`stats:name.${name}`) }).click(),
      },
    ]),
  ),
);
