import { deleteRecords, putRecords, type UserData } from '@/user-data/userData';

export function isLineMarked(data: UserData, lineNumber: number): boolean {
  return data.marks.has(String(lineNumber));
}

export function toggleMark(data: UserData, lineNumber: number, now: number): UserData {
  return isLineMarked(data, lineNumber)
    ? deleteRecords(data, 'marks', [String(lineNumber)], now)
    : putRecords(data, 'marks', [{ lineNumber }], now);
}

export function listMarkedLineNumbers(marks: UserData['marks']): number[] {
  return Array.from(marks.values(), ({ lineNumber }) => lineNumber).sort(
    (first, second) => first - second,
  );
}

/** Wraps around at either end of `markedLineNumbers`, which is ascending. */
export function findAdjacentMark(
  markedLineNumbers: readonly number[],
  lineNumber: number,
  direction: 'previous' | 'next',
): number {
  const otherMarks = [
    ...markedLineNumbers.filter((marked) => marked > lineNumber),
    ...markedLineNumbers.filter((marked) => marked < lineNumber),
  ];
  return otherMarks.at(direction === 'next' ? 0 : -1) ?? lineNumber;
}
