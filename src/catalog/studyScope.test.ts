import { createEmptyUserData, putRecords, setSetting } from '@/user-data/userData';

import { getStudyScope, listScopeSurnames } from './studyScope';

test.each([
  ['top100', 100],
  ['classic', 504],
  ['all', 967],
])('the scope %s has %i surnames', (kind, expectedCount) => {
  expect(listScopeSurnames({ kind }, createEmptyUserData())).toHaveLength(expectedCount);
});

test('the scope markedLines has the surnames of each marked line', () => {
  const marks = [1, 103, 142].map((lineNumber) => ({ lineNumber }));
  const data = putRecords(createEmptyUserData(), 'marks', marks, 0);

  const names = listScopeSurnames({ kind: 'markedLines' }, data).map(({ hanzi }) => hanzi);

  expect(names).toEqual(['赵', '钱', '孙', '李', '万俟', '司马']);
});

test('a scope that refers to a deleted list falls back to the top 100', () => {
  const data = setSetting(createEmptyUserData(), 'studyScope', { kind: 'list', listId: 'a' }, 0);

  expect(getStudyScope(data)).toEqual({ kind: 'top100' });
});
