import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { AccessibilityInfo } from 'react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { addKnownCards } from '@dev/studySeeds';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

/** The first card is 单, the only one that is due. */
function startRound() {
  return renderApp({
    path: 'academy/flashcard',
    settings: { studyScope: { kind: 'classic' } },
    addRecords: (data, now) => addKnownCards(data, ['单'], now - millisecondsInDay),
  });
}

function pressButton(user, label) {
  return user.press(screen.getByLabelText(label));
}

describe('a flashcard', () => {
  async function readFirstCardProgress(readStoredData) {
    return (await readStoredData()).progress.get(String(getSurnameId('单')));
  }

  test('shows its reading only after a flip', async () => {
    const { user } = await startRound();
    expect(screen.queryByText('shàn')).toBeNull();

    await pressButton(user, '单, Tap to turn over');

    expect(screen.getByText('shàn')).toBeVisible();
  });

  test('announces its reading on a flip', async () => {
    const { user } = await startRound();

    await pressButton(user, '单, Tap to turn over');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'As a surname, 单 is shàn',
    );
  });

  test('keeps its back in view after a double tap on Again', async () => {
    const { user } = await startRound();
    await pressButton(user, 'Again');

    await pressButton(user, 'Next');

    expect(screen.getByText('Card 1 of 10')).toBeVisible();
  });

  test('advances when graded after a flip', async () => {
    const { user } = await startRound();
    await pressButton(user, '单, Tap to turn over');

    await pressButton(user, 'Known');

    expect(screen.getByText('Card 2 of 10')).toBeVisible();
  });

  test.each([
    ['ignores the second press of a double tap on the previous card', 0, 1],
    ['accepts a grade once the double tap interval has passed', 300, 2],
  ])('%s', async (_description, delayMs, expectedGradeCount) => {
    const { user, readStoredData } = await startRound();
    await pressButton(user, '单, Tap to turn over');
    await pressButton(user, 'Known');
    await advanceTime(delayMs);

    await pressButton(user, 'Known');

    expect((await readStoredData()).progress.size).toBe(expectedGradeCount);
  });

  test('shows its back when graded without a flip', async () => {
    const { user } = await startRound();

    await pressButton(user, 'Again');

    expect(screen.getByText('shàn')).toBeVisible();
  });

  test('keeps its review when the round is left incomplete', async () => {
    const { user, readStoredData } = await startRound();
    await pressButton(user, 'Known');

    await pressButton(user, 'Leave round');

    expect((await readFirstCardProgress(readStoredData)).review.reviewCount).toBe(2);
  });

  test('becomes mastered on Mark mastered', async () => {
    const { user, readStoredData } = await startRound();

    await pressButton(user, 'Mark mastered');

    expect((await readFirstCardProgress(readStoredData)).state).toBe('mastered');
  });
});
