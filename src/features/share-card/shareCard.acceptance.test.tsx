import { screen, within } from '@testing-library/react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { renderApp } from '@dev/testing/renderApp';

test('acceptance 11: style 3 at 9:16 saves a 1080×1920 image to Photos', async () => {
  const { user, services } = await renderApp({ path: `surname/${getSurnameId('陈')}` });
  await user.press(screen.getByRole('button', { name: 'Share' }));

  await user.press(within(await screen.findByLabelText('Style')).getAllByRole('radio')[2]);
  await user.press(screen.getByRole('radio', { name: '9:16' }));
  await user.press(screen.getByRole('button', { name: 'Save to Photos' }));

  expect(await screen.findByText('Saved to Photos')).toBeVisible();
  expect(services.captureImage.mock.calls[0][1]).toEqual({
    pixelSize: { width: 1080, height: 1920 },
    fileName: 'xingyuan-chen-couplet-9x16.png',
  });
  expect(services.saveImageToPhotos.mock.calls).toEqual([
    [await services.captureImage.mock.results[0].value],
  ]);
});
