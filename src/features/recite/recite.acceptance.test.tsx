import { screen } from '@testing-library/react-native';

import { renderAppWithSpeech } from '@dev/testing/renderAppWithSpeech';

test('acceptance 7: Recite resumes at line 20 after a relaunch', async () => {
  const { pressControl, relaunchApp, listQueuedTexts } = await renderAppWithSpeech({
    path: 'recite',
    settings: { reciteLine: 18 },
  });
  await pressControl('Line 20, 郝邬安常');

  await relaunchApp();
  await pressControl('Recite');

  expect(screen.getByRole('button', { name: 'Line 20, 郝邬安常' })).toBeSelected();
  expect(listQueuedTexts()).toEqual([]);
  await pressControl('Play');
  expect(listQueuedTexts()).toEqual(['郝邬安常']);
});
