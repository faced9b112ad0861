import { screen } from '@testing-library/react-native';

/** Returns the accessibility label of each one-character surname on screen, such as "陈 Chén". */
export function listSurnameLabels(): string[] {
  return screen.getAllByLabelText(/^\p{Script=Han} /u).map(({ props }) => props.accessibilityLabel);
}
