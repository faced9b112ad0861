import type { Accent } from '@/design-system/tokens/colors';
import { countKnownSurnames } from '@/user-data/progress';
import type { Streak } from '@/user-data/streak';
import { getSetting, type UserData } from '@/user-data/userData';

/** The user data that widgets show, apart from the reading preferences. */
export interface WidgetState {
  accent: Accent;
  mySurnameId: number | null;
  knownCount: number;
  streak: Streak | null;
}

export function selectWidgetState(data: UserData): WidgetState {
  return {
    accent: getSetting(data, 'accent'),
    mySurnameId: getSetting(data, 'mySurnameId'),
    knownCount: countKnownSurnames(data.progress),
    streak: getSetting(data, 'streak'),
  };
}
