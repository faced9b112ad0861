import { recordScore } from './scores';
import { createEmptyUserData } from './userData';

const initialData = recordScore(createEmptyUserData(), 'pinyin', 7, 1000);

test('a higher score replaces the best score', () => {
  const { scores } = recordScore(initialData, 'pinyin', 8, 2000);

  expect(scores.get('pinyin')).toMatchObject({ score: 8, at: 2000 });
});

test.each([6, 7])('a score of %i leaves a best score of 7 unchanged', (score) => {
  expect(recordScore(initialData, 'pinyin', score, 2000)).toBe(initialData);
});

test('each mode has its own best score', () => {
  expect(recordScore(initialData, 'origin', 3, 2000).scores.get('origin').score).toBe(3);
});
