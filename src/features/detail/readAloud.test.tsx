import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { readDetail } from '@dev/readDetail';
import { advanceTime } from '@dev/testing/renderApp';
import { renderAppWithSpeech } from '@dev/testing/renderAppWithSpeech';
import { VOICES } from '@dev/testing/speechServices';

const origin = readDetail('仇').origins[0];
const firstSentence = origin.hans.slice(0, origin.hans.indexOf('。') + 1);

async function renderDetail(settings = {}, characters = '仇') {
  const app = await renderAppWithSpeech({ path: `surname/${getSurnameId(characters)}`, settings });
  await screen.findAllByRole('tab');
  return { ...app, longPressText: (text) => app.user.longPress(screen.getByText(text)) };
}

/** Finishes utterances until playback ends or `text` is queued. */
async function playUntil(synthesizer, text) {
  await act(async () => {
    while (synthesizer.queue.length > 0 && synthesizer.queue[0].text !== text)
      await synthesizer.finishUtterance();
  });
  await advanceTime(0);
}

function getHighlightedParagraph() {
  let element = screen.getByTestId('spoken-highlight');
  while (!element.props.accessible) element = element.parent;
  return element;
}

test('Listen starts with the surname in its surname reading', async () => {
  const { pressControl, listQueuedTexts } = await renderDetail();

  await pressControl('Listen');

  expect(listQueuedTexts()).toEqual(['求']);
});

test('each language is read in its own voice', async () => {
  const { pressControl, synthesizer } = await renderDetail();
  await pressControl('Listen');

  await playUntil(synthesizer, 'Origins');

  expect(
    synthesizer.enqueueUtterance.mock.calls.slice(-2).map(([utterance]) => utterance),
  ).toMatchObject([
    { text: '源流', voice: VOICES.mandarin },
    { text: 'Origins', voice: VOICES.english },
  ]);
});

test('the highlight follows Next paragraph', async () => {
  const { pressControl } = await renderDetail({ readingMode: 'zh' });
  await pressControl('Listen');

  await pressControl('Next paragraph');
  await pressControl('Next paragraph');

  expect(within(getHighlightedParagraph()).getByText(origin.hans)).toBeVisible();
});

test('the player closes at the end of the entry', async () => {
  const { pressControl, synthesizer } = await renderDetail({ readingMode: 'zh' });
  await pressControl('Listen');

  await playUntil(synthesizer, '栾');

  expect(screen.queryByLabelText('Next paragraph')).toBeNull();
});

test('continuous play reads and shows the next surname', async () => {
  const { pressControl, synthesizer, listQueuedTexts } = await renderDetail({
    readingMode: 'zh',
    continuousPlay: true,
  });
  await pressControl('Listen');

  await playUntil(synthesizer, '栾');

  expect(screen.getByRole('heading', { name: '栾 Luán' })).toBeVisible();
  expect(listQueuedTexts()).toEqual(['栾']);
});

test('Add to list keeps its surname when continuous play shows the next one', async () => {
  const { pressControl, synthesizer, readStoredData } = await renderDetail({
    readingMode: 'zh',
    continuousPlay: true,
  });
  await pressControl('Listen');
  await pressControl('Add to list');

  await playUntil(synthesizer, '栾');
  await pressControl('My favourites', 'checkbox');

  expect([...(await readStoredData()).favourites.values()]).toMatchObject([
    { surnameId: getSurnameId('仇') },
  ]);
});

test('showing another surname ends playback', async () => {
  const { pressControl, listQueuedTexts } = await renderDetail();
  await pressControl('Listen');

  await pressControl('Next, 栾 Luán');

  expect(listQueuedTexts()).toEqual([]);
});

test('without any voice, the message leads to the system settings', async () => {
  const { pressControl, synthesizer, services } = await renderDetail();
  synthesizer.listVoices.mockResolvedValue([]);
  await pressControl('Listen');

  await pressControl('Install a voice in system settings');
  await screen.findByText('Open Settings');
  await pressControl('Open Settings');

  expect(services.openVoiceSettings).toHaveBeenCalled();
});

test('without a Mandarin voice, a bilingual entry is read in English under a message', async () => {
  const { pressControl, synthesizer } = await renderDetail();
  synthesizer.listVoices.mockResolvedValue([VOICES.english]);

  await pressControl('Listen');

  expect(screen.getByText(/^No Mandarin voice/)).toBeVisible();
  expect(synthesizer.queue).toMatchObject([{ voice: VOICES.english }]);
});

test('a failing engine replaces the player with a message', async () => {
  const { pressControl, synthesizer } = await renderDetail();
  await pressControl('Listen');

  await act(async () => synthesizer.queue[0].callbacks.onError());

  expect(screen.getByText('Reading aloud stopped')).toBeVisible();
  expect(screen.queryByLabelText('Pause')).toBeNull();
});

test('Copy takes the paragraph in the language that was pressed', async () => {
  const { longPressText, pressControl, services } = await renderDetail();
  await longPressText(origin.en);

  await pressControl('Copy');

  expect(services.copyText).toHaveBeenCalledWith(origin.en);
});

test('Copy takes the chosen sentence as it is displayed', async () => {
  const { longPressText, pressControl, services } = await renderDetail();
  await longPressText(origin.hans);
  await pressControl(firstSentence, 'radio');

  await pressControl('Copy');

  expect(services.copyText).toHaveBeenCalledWith(firstSentence);
});

test('Speak reads only the chosen sentence, even with continuous play on', async () => {
  const { longPressText, pressControl, finishUtterance, synthesizer } = await renderDetail({
    continuousPlay: true,
  });
  await longPressText(origin.hans);
  await pressControl(firstSentence, 'radio');

  await pressControl('Speak');
  await finishUtterance();

  expect(synthesizer.enqueueUtterance.mock.calls.map(([{ text }]) => text)).toEqual([
    expect.stringMatching(`^${firstSentence.replaceAll('仇', '[仇求]')}$`),
  ]);
});

test('Translate shows the paired paragraph', async () => {
  const { longPressText, pressControl } = await renderDetail({ readingMode: 'zh' });
  await longPressText(origin.hans);

  await pressControl('Translate');

  expect(screen.getByText(origin.en)).toBeVisible();
});

test('the story in a hall’s sheet has the text actions', async () => {
  const { longPressText, pressControl } = await renderDetail({}, '曾');
  await pressControl(/^三省堂/);

  await longPressText(readDetail('曾').clanNames[0].note.hans);

  expect(screen.getByRole('button', { name: 'Translate' })).toBeVisible();
});

test('a screen reader opens the text actions without the gesture', async () => {
  await renderDetail();

  fireEvent(screen.getByText(origin.hans), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByRole('button', { name: 'Copy' })).toBeVisible();
});
