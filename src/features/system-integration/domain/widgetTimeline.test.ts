import { selectDailyPick } from '@/catalog/dailyPick';
import { formatLocalDate } from '@/platform/localDate';
import { createSurnameLink } from '@/routes/paths';
import { createWidgetContext } from '@dev/createWidgetContext';

import { loadWidgetTimeline } from './widgetTimeline';

const TODAY = '2027-03-01';

test('the entries start at consecutive local midnights', async () => {
  const timeline = await loadWidgetTimeline(createWidgetContext(), 'DailyWidget', TODAY);

  expect(timeline.map(({ date }) => date)).toEqual(
    Array.from({ length: 61 }, (_, index) => new Date(2027, 2, 1 + index)),
  );
});

describe.each(['DailyWidget', 'TriviaWidget'])('%s', (name) => {
  test('each entry opens the pick of its own date', async () => {
    const entries = (await loadWidgetTimeline(createWidgetContext(), name, TODAY)).slice(0, -1);

    expect(entries.map(({ content }) => content.url)).toEqual(
      entries.map(({ date }) =>
        createSurnameLink(selectDailyPick(formatLocalDate(date)).surname.id),
      ),
    );
  });

  test('the last entry asks the user to open the app', async () => {
    const timeline = await loadWidgetTimeline(createWidgetContext(), name, TODAY);

    expect(timeline.at(-1).content).toMatchObject({
      headline: 'Open Xingyuan',
      url: 'xingyuan://daily',
    });
  });
});

test('the streak becomes 0 after a day without a read', async () => {
  const context = createWidgetContext({ streak: { count: 4, lastDate: TODAY } });

  const timeline = await loadWidgetTimeline(context, 'ProgressWidget', TODAY);

  expect(timeline.map(({ content }) => content.caption)).toEqual([
    '4-day streak',
    '4-day streak',
    '0-day streak',
  ]);
});
