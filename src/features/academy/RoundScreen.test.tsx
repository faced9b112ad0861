import { screen, within } from '@testing-library/react-native';

import { recordScore } from '@/user-data/scores';
import { getSurnameId } from '@dev/getSurnameId';
import { createScopeSeed } from '@dev/studySeeds';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const NAMES = [...'单赵钱孙李周吴郑王陈'];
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

async function completeRound(user, results) {
  for (const isCorrect of results) {
    await answerQuestion(user, isCorrect);
    await user.press(screen.getByLabelText(/^(Next|See result)$/));
  }
}

describe('a quiz', () => {
  test('marks the selected and the correct option after a wrong answer', async () => {
    const { user } = await startRound('Pinyin match');

    await user.press(screen.getByRole('radio', { name: 'dān' }));

    expect(screen.getByRole('radio', { name: 'dān, Wrong answer' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'shàn, Right answer' })).not.toBeChecked();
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

    expect(screen.getByRole('radio', { name: 'ㄕㄢˋ' })).toBeVisible();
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

    expect(await screen.findByText('Question 1 of 10')).toBeVisible();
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
  test('announces and stores a higher score', async () => {
    const { user, relaunchApp } = await startRound('Origins');

    await completeRound(user, TWO_MISTAKES);

    expect(screen.getByText('New best score')).toBeVisible();
    await relaunchApp({ path: 'academy' });
    expect(screen.getByRole('button', { name: 'Origins, Best score 8 of 10' })).toBeVisible();
  });

  test('does not announce a score equal to the best', async () => {
    const { user } = await startRound('Origins', {
      addRecords: (data, now) => recordScore(data, 'origin', 8, now),
    });

    await completeRound(user, TWO_MISTAKES);

    expect(screen.getByRole('img', { name: 'Score 8 of 10' })).toBeVisible();
    expect(screen.queryByText('New best score')).toBeNull();
  });

  test('links a mistake to its entry', async () => {
    const { user } = await startRound('Origins');
    await completeRound(user, TWO_MISTAKES);
    const mistakeList = within(screen.getByLabelText('To look at again'));

    await user.press(mistakeList.getByRole('button', { name: '单 Shàn' }));

    expect(await screen.findByRole('heading', { name: '单 Shàn' })).toBeVisible();
  });

  test('of a retry does not count toward the best score', async () => {
    const { user, readStoredData } = await startRound('Origins');
    await completeRound(user, [...Array(4).fill(true), ...Array(6).fill(false)]);

    await pressButton(user, 'Retry 6 mistakes');
    await completeRound(user, Array(6).fill(true));

    expect(screen.getByRole('img', { name: 'Score 6 of 6' })).toBeVisible();
    expect((await readStoredData()).scores.get('origin').score).toBe(4);
  });
});

describe('a flashcard', () => {
  async function readFirstCardProgress(readStoredData) {
    return (await readStoredData()).progress.get(String(getSurnameId('单')));
  }

  test('shows its reading only after a flip', async () => {
    const { user } = await startRound('Flashcards');
    expect(screen.queryByText('shàn')).toBeNull();

    await pressButton(user, '单, Tap to turn over');

    expect(screen.getByText('shàn')).toBeVisible();
  });

  test('advances when graded after a flip', async () => {
    const { user } = await startRound('Flashcards');
    await pressButton(user, '单, Tap to turn over');

    await pressButton(user, 'Known');

    expect(screen.getByText('Card 2 of 10')).toBeVisible();
  });

  test.each([
    ['ignores the second press of a double tap on the previous card', 0, 1],
    ['accepts a grade once the double tap interval has passed', 300, 2],
  ])('%s', async (_description, delayMs, expectedGradeCount) => {
    const { user, readStoredData } = await startRound('Flashcards');
    await pressButton(user, '单, Tap to turn over');
    await pressButton(user, 'Known');
    await advanceTime(delayMs);

    await pressButton(user, 'Known');

    expect((await readStoredData()).progress.size).toBe(expectedGradeCount);
  });

  test('shows its back when graded without a flip', async () => {
    const { user } = await startRound('Flashcards');

    await pressButton(user, 'Again');

    expect(screen.getByText('shàn')).toBeVisible();
  });

  test('keeps its review when the round is left incomplete', async () => {
    const { user, readStoredData } = await startRound('Flashcards');
    await pressButton(user, 'Known');

    await pressButton(user, 'Leave round');

    expect((await readFirstCardProgress(readStoredData)).review.reviewCount).toBe(1);
  });

  test('becomes mastered on Mark mastered', async () => {
    const { user, readStoredData } = await startRound('Flashcards');

    await pressButton(user, 'Mark mastered');

    expect((await readFirstCardProgress(readStoredData)).state).toBe('mastered');
  });
});
