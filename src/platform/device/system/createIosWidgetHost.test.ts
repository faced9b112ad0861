import { createIosWidgetHost } from './createIosWidgetHost';

const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () => ({
  createWidget: (name) => ({ updateTimeline: (entries) => mockUpdateTimeline(name, entries) }),
}));
jest.mock('./IosWidget', () => ({}));

const date = new Date('2027-01-08T00:00');

function createSource(headlines = {}) {
  return {
    loadTimeline: async (name) => [
      { date, content: { script: 'traditional', headline: headlines[name] ?? '' } },
    ],
  };
}

test('a timeline is published with the font of its script', async () => {
  await createIosWidgetHost().updateWidgets(createSource());

  expect(mockUpdateTimeline).toHaveBeenCalledWith('DailyWidget', [
    { date, props: { script: 'traditional', headline: '', fontName: 'NotoSerifTC-Regular' } },
  ]);
});

test('only a changed timeline is published again', async () => {
  const host = createIosWidgetHost();
  await host.updateWidgets(createSource());
  mockUpdateTimeline.mockClear();

  await host.updateWidgets(createSource({ ProgressWidget: '1' }));

  expect(mockUpdateTimeline.mock.calls).toEqual([['ProgressWidget', expect.anything()]]);
});
