import { screen } from '@testing-library/react-native';

import { renderAppWithSpeech } from '@dev/testing/renderAppWithSpeech';

async function openRecite(settings = { showLiveActivity: true }, lineNumber = 1) {
  const app = await renderAppWithSpeech({ path: `recite?line=${lineNumber}`, settings });
  return { ...app, liveActivity: app.services.liveActivity };
}

test('by default playback starts no activity', async () => {
  const { pressControl, liveActivity } = await openRecite({});

  await pressControl('Play');

  expect(liveActivity.startActivity).not.toHaveBeenCalled();
});

test('playback starts an activity with the line and its progress', async () => {
  const { pressControl, liveActivity } = await openRecite();

  await pressControl('Play');

  expect(liveActivity.startActivity).toHaveBeenCalledWith(
    expect.objectContaining({ characters: '赵钱孙李', progress: 1 / 142 }),
  );
});

test('the next line updates the same activity', async () => {
  const { pressControl, finishUtterance, liveActivity } = await openRecite();
  await pressControl('Play');

  await finishUtterance();

  expect(liveActivity.updateActivity.mock.lastCall[0].position).toBe('Line 2 of 142');
  expect(liveActivity.startActivity).toHaveBeenCalledTimes(1);
});

test('the activity ends after the last line', async () => {
  const { pressControl, finishUtterance, liveActivity } = await openRecite(
    { showLiveActivity: true },
    142,
  );
  await pressControl('Play');
  liveActivity.endActivity.mockClear();

  await finishUtterance();

  expect(liveActivity.endActivity).toHaveBeenCalledTimes(1);
});

test('a launch ends the activity of an earlier process', async () => {
  const { liveActivity } = await openRecite();

  expect(liveActivity.endActivity).toHaveBeenCalledTimes(1);
});

test('a rejected activity leads to the system settings', async () => {
  const { pressControl, liveActivity } = await openRecite();
  liveActivity.startActivity.mockRejectedValue(new Error('Live Activities are disabled'));

  await pressControl('Play');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
