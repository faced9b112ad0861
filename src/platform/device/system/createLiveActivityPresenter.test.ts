import { createLiveActivityPresenter } from './createLiveActivityPresenter';

const mockFactory = { start: jest.fn(), getInstances: jest.fn() };
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));
jest.mock('./ReciteActivity', () => ({}));

const CONTENT = { url: 'xingyuan://recite', script: 'simplified' };

beforeEach(() => mockFactory.start.mockReset());

test('an activity starts with its link and a stale date', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00') });

  await createLiveActivityPresenter().startActivity(CONTENT);

  expect(mockFactory.start).toHaveBeenCalledWith(
    expect.objectContaining(CONTENT),
    CONTENT.url,
    new Date('2027-01-08T09:02'),
  );
});

test('an update does not restart a dismissed activity', async () => {
  mockFactory.getInstances.mockReturnValue([]);

  await createLiveActivityPresenter().updateActivity(CONTENT);

  expect(mockFactory.start).not.toHaveBeenCalled();
});

test('the activity of an earlier process is removed at once', async () => {
  const activity = { end: jest.fn() };
  mockFactory.getInstances.mockReturnValue([activity]);

  await createLiveActivityPresenter().endActivity();

  expect(activity.end).toHaveBeenCalledWith('immediate');
});
