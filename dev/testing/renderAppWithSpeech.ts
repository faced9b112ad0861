import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';

/** Renders the app, with helpers that drive playback and read the synthesizer's queue. */
export async function renderAppWithSpeech(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  const { synthesizer } = app.services;
  return {
    ...app,
    synthesizer,
    listQueuedTexts: () => synthesizer.queue.map(({ text }) => text),
    finishUtterance: () => act(synthesizer.finishUtterance),
    pressControl: async (name: string | RegExp, role = 'button') => {
      await app.user.press(screen.getByRole(role, { name }));
      await advanceTime(0);
    },
  };
}
