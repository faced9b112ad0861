import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderApp } from '@dev/testing/renderApp';

test('a press on the active tab scrolls to the top', async () => {
  const { user } = await renderApp({ path: 'browse' });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await user.press(screen.getByRole('tab', { name: 'Browse' }));

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
