import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { VirtualList } from '@/design-system/components/VirtualList';
import { createTestServices } from '@dev/testing/createTestServices';
import { advanceTime, changeAppState } from '@dev/testing/renderApp';
import { renderAppWithSpeech } from '@dev/testing/renderAppWithSpeech';
import { VOICES } from '@dev/testing/speechServices';
import { setSwitch } from '@dev/testing/switches';

import { LineText } from './components/LineText';
import { SILENT_LINE_DURATION_MS } from './createReciteController';

// These mocks call the actual components, and record each render.
jest.mock('./components/LineText', () => ({
  LineText: jest.fn(jest.requireActual('./components/LineText').LineText),
}));
jest.mock('@/design-system/components/VirtualList', () => ({
  VirtualList: jest.fn(jest.requireActual('@/design-system/components/VirtualList').VirtualList),
}));
jest.mock('@/design-system/components/ScreenHeader', () => ({
  ScreenHeader: jest.fn(jest.requireActual('@/design-system/components/ScreenHeader').ScreenHeader),
}));

function renderRecite(options = {}) {
  return renderAppWithSpeech({ path: 'recite', ...options });
}

function getRow(lineNumber) {
  return screen.getByLabelText(new RegExp(`^Line ${lineNumber},`));
}

test('tapping a line during speech replaces the utterance', async () => {
  const { pressControl, listQueuedTexts } = await renderRecite();
  await pressControl('Play');

  await pressControl('Line 2, 周吴郑王');

  expect(listQueuedTexts()).toEqual(['周吴郑王']);
});

test('a line change re-renders two rows, and neither the list nor the header', async () => {
  const { pressControl, finishUtterance } = await renderRecite();
  await advanceTime(1000);
  await pressControl('Play');
  [LineText, VirtualList, ScreenHeader].forEach((component) => component.mockClear());

  await finishUtterance();

  expect(LineText.mock.calls.map(([{ line }]) => line.lineNumber)).toEqual([1, 2]);
  expect(VirtualList).not.toHaveBeenCalled();
  expect(ScreenHeader).not.toHaveBeenCalled();
});

test('仇 is spoken as 求 and displayed unchanged', async () => {
  const { pressControl, listQueuedTexts } = await renderRecite({ path: 'recite?line=61' });

  await pressControl('Line 61, 宁仇栾暴');

  expect(listQueuedTexts()).toEqual([expect.stringMatching(/^.求栾.$/)]);
  expect(screen.getByText('仇')).toBeVisible();
});

test('a link to a line moves the open screen there without playing', async () => {
  const { listQueuedTexts } = await renderRecite();

  await act(async () =>
    Linking.addEventListener.mock.lastCall[1]({ url: 'xingyuan://recite?line=3' }),
  );

  expect(getRow(3)).toBeSelected();
  expect(listQueuedTexts()).toEqual([]);
});

test('the line that a link opens is saved as the position', async () => {
  const { relaunchApp } = await renderRecite({ path: 'recite?line=3' });

  await relaunchApp({ path: 'recite' });

  expect(getRow(3)).toBeSelected();
});

test('the slider changes the current line', async () => {
  await renderRecite();

  fireEvent(screen.getByRole('adjustable', { name: 'Position' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(0);

  expect(getRow(2)).toBeSelected();
});

test('the line loop repeats the current line', async () => {
  const { pressControl, finishUtterance, listQueuedTexts } = await renderRecite();
  await pressControl('Loop this line', 'checkbox');
  await pressControl('Play');

  await finishUtterance();

  expect(listQueuedTexts()).toEqual(['赵钱孙李']);
});

test('a new speed applies to the line that is playing', async () => {
  const { pressControl, synthesizer } = await renderRecite();
  await pressControl('Play');
  await pressControl('Voice and speed, 1.0×');

  await pressControl('Slower');

  expect(synthesizer.queue).toMatchObject([{ rate: 0.9 }]);
});

test('a new voice applies to the line that is playing', async () => {
  const { pressControl, synthesizer } = await renderRecite();
  await pressControl('Play');
  await pressControl('Voice');
  await screen.findByText('Tingting');
  await pressControl('Mandarin voice, Tingting');

  await pressControl('Meijia', 'radio');

  expect(synthesizer.queue).toMatchObject([{ voice: VOICES.taiwan }]);
});

test('a voice is described by its region', async () => {
  const { pressControl } = await renderRecite();
  await pressControl('Voice');
  await screen.findByText('Tingting');

  await pressControl('Mandarin voice, Tingting');

  expect(screen.getByRole('radio', { name: 'Meijia' })).toHaveTextContent(/Taiwan/);
});

test('the lock screen shows the line with its readings', async () => {
  const { pressControl, services } = await renderRecite();

  await pressControl('Play');

  expect(services.audioSession.activateSession).toHaveBeenCalledWith({
    title: '赵钱孙李 zhào qián sūn lǐ',
    subtitle: 'Line 1 · Hundred Family Surnames',
  });
});

describe('a line change in the background', () => {
  /** Plays past the visible lines, and returns a spy on the `scrollToIndex` of the list. */
  async function playInBackground() {
    const { pressControl, finishUtterance } = await renderRecite();
    await advanceTime(1000);
    await pressControl('Play');
    const [{ ref }] = VirtualList.mock.lastCall;
    const scrollToIndex = jest.spyOn(ref.current, 'scrollToIndex').mockResolvedValue();
    await changeAppState('background');
    for (let lineNumber = 1; lineNumber < 20; lineNumber += 1) await finishUtterance();
    return scrollToIndex;
  }

  test('does not scroll the list', async () => {
    const scrollToIndex = await playInBackground();

    expect(scrollToIndex).not.toHaveBeenCalled();
  });

  test('scrolls the list on return to the foreground', async () => {
    const scrollToIndex = await playInBackground();

    await changeAppState('active');

    expect(scrollToIndex.mock.calls).toMatchObject([[{ index: 19 }]]);
  });
});

test('a call pauses playback', async () => {
  const { pressControl, services, listQueuedTexts } = await renderRecite();
  await pressControl('Play');

  act(() => services.audioSession.sendCommand('pause'));

  expect(listQueuedTexts()).toEqual([]);
  expect(screen.getByLabelText('Play')).toBeVisible();
});

test('leaving the screen ends playback', async () => {
  const { pressControl, services } = await renderRecite();
  await pressControl('Play');

  await pressControl('Back');

  expect(services.audioSession.releaseSession).toHaveBeenCalled();
});

test('without a voice, the lines advance in silence under a message', async () => {
  const { pressControl, synthesizer } = await renderRecite();
  synthesizer.listVoices.mockResolvedValue([VOICES.english]);

  await pressControl('Play');
  await advanceTime(SILENT_LINE_DURATION_MS);

  expect(screen.getByText('Install a voice in system settings')).toBeVisible();
  expect(getRow(2)).toBeSelected();
});

test('a voice that is installed during silent playback speaks the next line', async () => {
  const { pressControl, synthesizer, listQueuedTexts } = await renderRecite();
  synthesizer.listVoices.mockResolvedValueOnce([VOICES.english]);
  await pressControl('Play');

  await changeAppState('active');
  await advanceTime(SILENT_LINE_DURATION_MS);

  expect(listQueuedTexts()).toEqual(['周吴郑王']);
});

test('a voice that is installed after the message was dismissed speaks the next line', async () => {
  const { pressControl, synthesizer, listQueuedTexts } = await renderRecite();
  synthesizer.listVoices.mockResolvedValueOnce([VOICES.english]);
  await pressControl('Play');
  await pressControl('Dismiss');

  await changeAppState('active');
  await advanceTime(SILENT_LINE_DURATION_MS);

  expect(listQueuedTexts()).toEqual(['周吴郑王']);
});

test('the pause after a line prompts the user', async () => {
  const { pressControl, finishUtterance } = await renderRecite();
  await pressControl('Memorise');
  await setSwitch('Pause after each line', true);
  await pressControl('Close');
  await pressControl('Play');

  await finishUtterance();

  expect(screen.getByText('Your turn')).toBeVisible();
});

test('the bar shows the range that was set', async () => {
  const { pressControl } = await renderRecite();
  await pressControl('Memorise');

  await setSwitch('Loop a range', true);
  await pressControl('End later');
  await pressControl('10', 'radio');
  await pressControl('Close');

  expect(screen.getByText('Lines 1–5 · 1/10')).toBeVisible();
});

test('the range editor masks the hidden characters of a line', async () => {
  const { pressControl } = await renderRecite();
  await pressControl('Memorise');
  await setSwitch('Loop a range', true);

  await pressControl('First character', 'radio');

  expect(screen.getByText('蒋＿＿＿')).toBeOnTheScreen();
});

test('Next line is disabled at the end of the range', async () => {
  const { pressControl } = await renderRecite();
  await pressControl('Memorise');
  await setSwitch('Loop a range', true);
  await pressControl('Close');

  await pressControl('Line 4, 蒋沈韩杨');

  expect(screen.getByRole('button', { name: 'Next line' })).toBeDisabled();
});

test.each([
  ['First character', 'Line 1, 赵, hidden'],
  ['Hide all', 'Line 1, hidden'],
])('with %s, a tap reveals only that line', async (option, rowLabel) => {
  const { pressControl } = await renderRecite();
  await pressControl('Memorise');
  await pressControl(option, 'radio');
  await pressControl('Close');

  await pressControl(rowLabel);

  expect(['钱', 'qián', '吴', 'wú'].filter((text) => screen.queryByText(text))).toEqual([
    '钱',
    'qián',
  ]);
});

test('a mark survives a relaunch', async () => {
  const { pressControl, relaunchApp } = await renderRecite();
  await pressControl('Mark line 3', 'checkbox');

  await relaunchApp({ path: 'recite' });

  expect(screen.getByRole('checkbox', { name: 'Mark line 3' })).toBeChecked();
});

test('the list of marks shows the readings of a line', async () => {
  const { pressControl } = await renderRecite();
  await pressControl('Mark line 3', 'checkbox');

  await pressControl('Vermilion marks');

  expect(screen.getByText('féng chén chǔ wèi')).toBeOnTheScreen();
});

test('Next mark goes to the following marked line', async () => {
  const { pressControl } = await renderRecite();
  await pressControl('Mark line 3', 'checkbox');
  await pressControl('Vermilion marks');

  await pressControl('Next mark');

  expect(getRow(3)).toBeSelected();
});

test('opening a surname of a line shows its Detail and pauses playback', async () => {
  const { pressControl, listQueuedTexts } = await renderRecite();
  await pressControl('Play');
  await pressControl('Surnames and options of line 3');

  await pressControl('陈 Chén');

  expect(await screen.findByRole('heading', { name: '陈 Chén' })).toBeVisible();
  expect(listQueuedTexts()).toEqual([]);
});

test('the Live Activity switch is disabled on a device without it', async () => {
  const { pressControl } = await renderRecite({
    services: { ...createTestServices(), liveActivity: null },
  });

  await pressControl('Voice');

  expect(screen.getByLabelText('Live Activity')).toBeDisabled();
});
