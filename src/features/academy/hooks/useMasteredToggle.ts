import { useServices } from '@/platform/ServicesContext';
import { useUpdateUserData, useUserData } from '@/user-data/hooks';
import { getProgress, toggleMastered } from '@/user-data/progress';

interface MasteredToggle {
  isMastered: boolean;
  onToggle: () => void;
}

export function useMasteredToggle(surnameId: number): MasteredToggle {
  const { playHaptic } = useServices();
  const updateData = useUpdateUserData();
  return {
    isMastered: useUserData((data) => getProgress(data.progress, surnameId).state === 'mastered'),
    onToggle: () => {
      playHaptic('selection');
      void updateData((data, now) => toggleMastered(data, surnameId, now));
    },
  };
}
