import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/* Testing Library's role query and toBeChecked do not recognise Android's switch component. */

export function isSwitchOn(label: string): boolean {
  const { props } = screen.getByLabelText(label);
  return props.on ?? props.value;
}

export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime(0);
}
