import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { recordScore } from '@/user-data/scores';
import { getSurnameId } from '@dev/getSurnameId';
import { createScopeSeed } from '@dev/studySeeds';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const NAMES = [...'单杭洪包诸左石崔吉程'];
const TWO_MISTAKES = [false, false, ...Array(8).fill(true)];

let randomSpy;

// With values this small, a round follows list order and each first option is correct.
beforeEach(() => {
  let callCount = 0;
  randomSpy = jest.spyOn(Math, 'random').mockImplementation(() => ++callCount / 1e9);
});

afterEach(() => randomSpy.mockRestore());

async function startRound(modeName, { names = NAMES, shouldFailFirstRead, ...seed } = {}) {
  const app = await renderApp({ path: 'academy', ...createScopeSeed(names, seed) });
  const { readText } = app.services.assets;
  readText.mockClear();
  if (shouldFailFirstRead) readText.mockRejectedValueOnce(new Error('Read failed'));
  await pressButton(app.user, new RegExp(`^${modeName}`));
  await advanceTime(0);
  return app;
}

function pressButton(user, name) {
  return user.press(screen.getByRole('button', { name }));
}

function answerQuestion(user, isCorrect) {
  return user.press(screen.getAllByRole('radio')[isCorrect ? 0 : 1]);
}

function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
}

async function answerQuestions(user, results) {
  for (const isCorrect of results) {
    await answerQuestion(user, isCorrect);
    await user.press(screen.getByLabelText(/^(Next|See result)$/));
  }
}

describe('a quiz', () => {
  test('marks the selected and the correct option after a wrong answer', async () => {
    const { user } = await startRound('Pinyin match');

    await user.press(screen.getByRole('radio', { name: 'dān, tone 1' }));

    expect(screen.getByRole('radio', { name: 'dān, tone 1, Wrong answer' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'shàn, tone 4, Right answer' })).not.toBeChecked();
  });

  test('ignores a second answer to the same question', async () => {
    const { user, services } = await startRound('Pinyin match');
    await answerQuestion(user, false);

    await answerQuestion(user, true);

    expect(services.playHaptic.mock.calls).toEqual([['error']]);
    expect(screen.getByRole('progressbar', { name: '0 right so far' })).toBeVisible();
  });

  test.each([
    ['Recognition', 'As a surname, 单 is shàn', /three readings/],
    ['Pinyin match', 'As a surname, 单 is shàn', /three readings/],
    ['Classic chain', 'Line 46 reads 郁单杭洪', /three readings/],
    ['Origins', '单: From a fief', /the fief of Shan/],
  ])('in %s explains the answer from the entry', async (modeName, title, excerpt) => {
    const { user } = await startRound(modeName);

    await answerQuestion(user, true);

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
    expect(await screen.findByText(excerpt)).toBeVisible();
  });

  test('announces the outcome and the answer', async () => {
    const { user } = await startRound('Pinyin match');

    await answerQuestion(user, false);

    expect(getLastAnnouncement()).toBe('Wrong answer. As a surname, 单 is shàn');
  });

  test('announces the position of the next question', async () => {
    const { user } = await startRound('Pinyin match');

    await answerQuestions(user, [true]);

    expect(getLastAnnouncement()).toBe('Question 2 of 10');
  });

  test('shows the next question unanswered', async () => {
    const { user } = await startRound('Pinyin match');

    await answerQuestions(user, [false]);

    expect(screen.queryByRole('radio', { name: /answer$/ })).toBeNull();
    expect(screen.queryByText(/^As a surname/)).toBeNull();
  });

  test('in Recognition shows the meaning only after the answer', async () => {
    const { user } = await startRound('Recognition');
    expect(screen.queryByText(/single; list/)).toBeNull();

    await answerQuestion(user, true);

    expect(screen.getByText(/^单 means “single; list/)).toBeVisible();
  });

  test.each([
    [true, '单 shàn'],
    [false, '单'],
  ])('in Classic chain with showPinyin %s labels an option "%s"', async (showPinyin, name) => {
    await startRound('Classic chain', { settings: { showPinyin } });

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(name);
  });

  test('in Classic chain hides the answer from a screen reader', async () => {
    await startRound('Classic chain');

    expect(screen.getByRole('img', { name: /Line 46, 郁 blank 杭 洪$/ })).toBeVisible();
  });

  test('qualifies a homograph with its traditional form', async () => {
    await startRound('Origins', { names: ['後', ...NAMES] });

    expect(screen.getByText('（後）')).toBeVisible();
  });

  test('offers readings in the chosen phonetic system even when readings are hidden', async () => {
    await startRound('Pinyin match', { settings: { showPinyin: false, phoneticSystem: 'zhuyin' } });

    expect(screen.getByRole('radio', { name: 'ㄕㄢˋ, tone 4' })).toBeVisible();
  });

  test('reads only the detail file that it displays', async () => {
    const { user, services } = await startRound('Origins');

    await answerQuestion(user, true);
    await pressButton(user, 'Next');

    const files = services.assets.readText.mock.calls.flat();
    expect(files.filter((file) => file.includes('/detail/'))).toEqual([
      expect.stringContaining(`/${getSurnameId('单') - 1}.dat`),
    ]);
  });

  test('starts on Retry after its questions failed to load', async () => {
    const { user } = await startRound('Pinyin match', { shouldFailFirstRead: true });

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findAllByRole('radio')).toHaveLength(4);
  });

  test('stores the best score when it is left before its result', async () => {
    const { user, readStoredData } = await startRound('Origins');
    await answerQuestions(user, Array(9).fill(true));
    await answerQuestion(user, true);

    await pressButton(user, 'Leave round');

    expect((await readStoredData()).scores.get('origin').score).toBe(10);
  });

  test('starts once a scope that is too small is replaced', async () => {
    const { user } = await startRound('Classic chain', { names: ['陈', '寸'] });
    expect(screen.getByText(/from the classic, and your choice has 1\./)).toBeVisible();

    await pressButton(user, 'Change what to study');
    await user.press(screen.getByRole('radio', { name: 'The classic' }));

    expect(await screen.findByText('Question 1 of 10')).toBeVisible();
  });
});

describe('the result', () => {
  test('shows and stores a higher score', async () => {
    const { user, relaunchApp } = await startRound('Origins');

    await answerQuestions(user, TWO_MISTAKES);

    expect(screen.getByText('New best score')).toBeVisible();
    await relaunchApp({ path: 'academy' });
    expect(screen.getByRole('button', { name: 'Origins, Best score 8 of 10' })).toBeVisible();
  });

  test('does not show a score equal to the best as new', async () => {
    const { user } = await startRound('Origins', {
      addRecords: (data, now) => recordScore(data, 'origin', 8, now),
    });

    await answerQuestions(user, TWO_MISTAKES);

    expect(screen.getByRole('img', { name: 'Score 8 of 10' })).toBeVisible();
    expect(screen.queryByText('New best score')).toBeNull();
  });

  test('is announced', async () => {
    const { user } = await startRound('Origins');

    await answerQuestions(user, TWO_MISTAKES);

    expect(getLastAnnouncement()).toBe('Score 8 of 10. New best score');
  });

  test.each([true, false])('gives a reading once when showPinyin is %s', async (showPinyin) => {
    const { user } = await startRound('Pinyin match', { settings: { showPinyin } });

    await answerQuestions(user, TWO_MISTAKES);

    expect(screen.getAllByText(/shàn/i)).toHaveLength(1);
  });

  test('links a mistake to its entry', async () => {
    const { user } = await startRound('Origins');
    await answerQuestions(user, TWO_MISTAKES);
    const mistakeList = within(screen.getByLabelText('To look at again'));

    await user.press(mistakeList.getByRole('button', { name: '单 Shàn' }));

    expect(await screen.findByRole('heading', { name: '单 Shàn' })).toBeVisible();
  });

  test('of a retry does not count toward the best score', async () => {
    const { user, readStoredData } = await startRound('Origins');
    await answerQuestions(user, [...Array(4).fill(true), ...Array(6).fill(false)]);

    await pressButton(user, 'Retry 6 mistakes');
    await answerQuestions(user, Array(6).fill(true));

    expect(screen.getByRole('img', { name: 'Score 6 of 6' })).toBeVisible();
    expect((await readStoredData()).scores.get('origin').score).toBe(4);
  });
});
