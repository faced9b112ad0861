import { screen } from '@testing-library/react-native';

import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { createTestServices } from '@dev/testing/createTestServices';
import { drawStrokes } from '@dev/testing/drawStrokes';
import { renderApp } from '@dev/testing/renderApp';

test('acceptance 10: a character drawn offline gets candidates without a network call', async () => {
  const sendRequest = jest.fn();
  Object.assign(globalThis, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
  });
  const services = createTestServices();
  services.connectivity.setOnline(false);
  const { user } = await renderApp({ services });
  await user.press(screen.getByRole('button', { name: 'Handwriting' }));

  await drawStrokes(getCanvasStrokes('李'));

  expect(await screen.findByRole('button', { name: '李 Lǐ' })).toBeVisible();
  expect(sendRequest).not.toHaveBeenCalled();
});
