import { useServices } from '@/platform/ServicesContext';
import { useUpdateUserData } from '@/user-data/hooks';

import { toggleMark } from '../domain/marks';

export function useToggleMark(): (lineNumber: number) => void {
  const { playHaptic } = useServices();
  const updateData = useUpdateUserData();
  return (lineNumber) => {
    playHaptic('selection');
    void updateData((data, now) => toggleMark(data, lineNumber, now));
  };
}
