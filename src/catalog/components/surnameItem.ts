import type { Surname } from '../types';

export interface SurnameItemProps {
  surname: Surname;
  onPress: (surname: Surname) => void;
}
