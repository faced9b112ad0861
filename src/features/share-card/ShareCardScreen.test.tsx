import { screen, within } from '@testing-library/react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { createTestServices } from '@dev/testing/createTestServices';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const CHEN_PATH = `surname/${getSurnameId('陈')}/share`;
const CAPTURE_DURATION_MS = 50;

async function openShareCard() {
  const app = await renderApp({ path: CHEN_PATH });
  await screen.findByLabelText('Style');
  return app;
}

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime(CAPTURE_DURATION_MS);
}

async function typeSpelling(user, text) {
  await pressButton(user, /^Family spelling/);
  await user.paste(screen.getByLabelText('How your family writes the name'), text);
  await pressButton(user, 'Put it on the card');
}

function getPreview() {
  return screen.getByRole('img', { name: /^Card for/ });
}

test('the preview follows the selected style and ratio', async () => {
  const { user } = await openShareCard();

  await user.press(screen.getByRole('radio', { name: 'Bound book' }));
  await user.press(screen.getByRole('radio', { name: '16:9' }));

  expect(getPreview()).toHaveAccessibleName('Card for Chén: Bound book, 1920 × 1080');
  expect(within(getPreview()).getByText('No. 10 in the Hundred Surnames')).toBeVisible();
});

test('the selected style is checked', async () => {
  const { user } = await openShareCard();

  await user.press(screen.getByRole('radio', { name: 'Poster' }));

  expect(
    within(screen.getByLabelText('Style')).getByRole('radio', { checked: true }),
  ).toHaveAccessibleName('Poster');
});

describe('family spelling', () => {
  test('a known spelling appears on the card beside the reading', async () => {
    const { user } = await openShareCard();

    await pressButton(user, 'Family spelling, None');
    await user.press(screen.getByRole('radio', { name: 'Tan' }));

    expect(within(getPreview()).getByText('Tan Chén')).toBeVisible();
  });

  test('a typed spelling appears on the card', async () => {
    const { user } = await openShareCard();

    await typeSpelling(user, ' Tjhin ');

    expect(within(getPreview()).getByText('Tjhin Chén')).toBeVisible();
  });

  test('an overlong spelling is rejected and stays in the field', async () => {
    const { user } = await openShareCard();

    await typeSpelling(user, 'a'.repeat(21));

    expect(screen.getByRole('alert')).toHaveTextContent(/room for 20 characters/);
    expect(screen.getByDisplayValue('a'.repeat(21))).toBeVisible();
  });

  test('removing the spelling restores the reading as the title', async () => {
    const { user } = await openShareCard();
    await typeSpelling(user, 'Tjhin');

    await pressButton(user, 'Family spelling, Tjhin');
    await pressButton(user, 'Remove from the card');

    expect(getPreview()).toHaveAccessibleName(/^Card for Chén/);
  });
});

describe('without access to Photos', () => {
  async function denySave() {
    const app = await openShareCard();
    app.services.requestPhotosPermission.mockResolvedValue(false);
    await pressButton(app.user, 'Save to Photos');
    return app;
  }

  test('saving shows a message and writes nothing', async () => {
    const { services } = await denySave();

    expect(screen.getByRole('heading', { name: 'No access to Photos' })).toBeVisible();
    expect(services.saveImageToPhotos).not.toHaveBeenCalled();
  });

  test('the message links to the system settings', async () => {
    const { user, services } = await denySave();

    await pressButton(user, 'Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('sharing still works', async () => {
    const { user, services } = await denySave();

    await pressButton(user, 'Share instead');

    expect(services.shareImage).toHaveBeenCalledTimes(1);
  });
});

test('sharing does not request the Photos permission', async () => {
  const { user, services } = await openShareCard();

  await pressButton(user, 'Share');

  expect(services.shareImage).toHaveBeenCalledTimes(1);
  expect(services.requestPhotosPermission).not.toHaveBeenCalled();
});

test('Share is ignored while a save is pending', async () => {
  const { user, services } = await openShareCard();
  services.saveImageToPhotos.mockReturnValue(new Promise(() => {}));

  await pressButton(user, 'Save to Photos');
  await pressButton(user, 'Share');

  expect(services.captureImage).toHaveBeenCalledTimes(1);
});

test.each([
  ['captureImage', 'Save to Photos', /could not be made/],
  ['saveImageToPhotos', 'Save to Photos', /could not be saved/],
  ['shareImage', 'Share', /could not be shared/],
])('a failure of %s is reported', async (serviceName, buttonName, expectedMessage) => {
  const { user, services } = await openShareCard();
  services[serviceName].mockRejectedValue(new Error('Native failure'));

  await pressButton(user, buttonName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
});

test.each(['/detail/', '/glyphShard/'])('export waits until %s has loaded', async (directory) => {
  const services = createTestServices();
  const readText = services.assets.readText.getMockImplementation();
  services.assets.readText.mockImplementation((file) =>
    file.includes(directory) ? Promise.reject(new Error('Read failure')) : readText(file),
  );
  const { user } = await renderApp({ path: CHEN_PATH, services });
  await screen.findByRole('heading', { name: 'Card unavailable' });
  expect(screen.queryByRole('button', { name: 'Save to Photos' })).toBeNull();

  services.assets.readText.mockImplementation(readText);
  await pressButton(user, 'Retry');

  expect(await screen.findByRole('button', { name: 'Save to Photos' })).toBeEnabled();
});
