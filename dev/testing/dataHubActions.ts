import { screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses Export and returns the text of the shared file. */
export async function exportText({ user, services }) {
  await user.press(screen.getByRole('button', { name: 'Export backup' }));
  await advanceTime(0);
  return services.textFiles.shareFile.mock.lastCall[1];
}

/** Presses Import and picks a file that contains `text`. */
export async function importText({ user, services }, text) {
  services.textFiles.pickFile.mockResolvedValueOnce({ status: 'read', text });
  await user.press(screen.getByRole('button', { name: 'Import backup' }));
  await advanceTime(0);
}

export async function confirmClear({ user }, buttonName) {
  await user.press(screen.getByRole('button', { name: buttonName }));
  await user.press(screen.getByRole('button', { name: 'Clear' }));
}
