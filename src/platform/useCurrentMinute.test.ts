import { act, renderHook } from '@testing-library/react-native';

import { useCurrentMinute } from './useCurrentMinute';

test('the value changes when the next minute begins', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00:50') });
  const { result } = renderHook(useCurrentMinute);

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toBe(new Date('2027-01-08T09:01').getTime());
});
