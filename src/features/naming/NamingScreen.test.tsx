import * as bottomSheet from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { createTestServices } from '@dev/testing/createTestServices';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const settings = { mySurnameId: getSurnameId('陈') };

function openNaming(options = {}) {
  return renderApp({ path: 'naming', settings, ...options });
}

async function openOptions(options = {}) {
  const app = await openNaming(options);
  await app.user.press(screen.getByRole('button', { name: 'Options' }));
  return app;
}

function listDisplayedNames() {
  return screen
    .queryAllByLabelText(/^Share /)
    .map(({ props }) => props.accessibilityLabel.slice('Share '.length));
}

async function shareFirstName(user, buttonName) {
  await user.press(screen.getAllByLabelText(/^Share /)[0]);
  await user.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(100);
}

test('start-up does not read the name list', async () => {
  const { services } = await renderApp({ settings });

  expect(services.assets.readText).not.toHaveBeenCalledWith(expect.stringContaining('nameList'));
});

test('My Surname is the default surname', async () => {
  await openNaming();

  expect(listDisplayedNames()[0]).toMatch(/^陈/);
});

test('choosing a surname for Naming leaves My Surname unset', async () => {
  const { user, readStoredData } = await openNaming({ settings: {} });

  await user.press(screen.getByRole('button', { name: 'Choose a surname' }));
  await user.press(await screen.findByRole('button', { name: /^王 Wáng/ }));

  expect(listDisplayedNames()[0]).toMatch(/^王/);
  expect((await readStoredData()).settings.has('mySurnameId')).toBe(false);
});

test('More disappears after the last page', async () => {
  const { user } = await openOptions();
  await user.paste(screen.getByLabelText('Generation character'), '嘉');

  await user.press(screen.getByLabelText('More names'));

  expect(screen.queryByLabelText('More names')).toBeNull();
});

test('the length options count both characters of a compound surname', async () => {
  const { user } = await openOptions({ path: `naming?surnameId=${getSurnameId('欧阳')}` });

  await user.press(screen.getByRole('radio', { name: '4 characters' }));

  expect(new Set(listDisplayedNames().map(({ length }) => length))).toEqual(new Set([4]));
});

test('a generation character with fewer than 20 names says so', async () => {
  const { user } = await openOptions();

  await user.paste(screen.getByLabelText('Generation character'), '鶴');

  expect(screen.getByText(`Only ${listDisplayedNames().length} names match`)).toBeVisible();
});

test('the number of matches is announced when it changes', async () => {
  const { user } = await openOptions();

  await user.paste(screen.getByLabelText('Generation character'), '鶴');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 names');
});

test('Options reports that it is expanded', async () => {
  await openOptions();

  expect(screen.getByRole('button', { name: 'Options' })).toBeExpanded();
});

test('Reset options recovers from an empty result', async () => {
  const { user } = await openOptions();
  await user.paste(screen.getByLabelText('Generation character'), '爨');
  expect(screen.getByText('No name matches')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Reset options' }));

  expect(listDisplayedNames()).not.toEqual([]);
});

test('uncommitted pinyin is kept', async () => {
  const { user } = await openOptions();

  await user.type(screen.getByLabelText('Generation character'), 'ji a', { skipBlur: true });

  expect(screen.getByLabelText('Generation character')).toHaveDisplayValue('ji a');
});

test('uncommitted pinyin shows no error', async () => {
  const { user } = await openOptions();

  await user.type(screen.getByLabelText('Generation character'), 'ji a', { skipBlur: true });

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['jia', /Type in Chinese characters/],
  ['嘉文', /Enter one character/],
])('the generation text %s gets an error', async (text, expectedMessage) => {
  const { user } = await openOptions();

  await user.paste(screen.getByLabelText('Generation character'), text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a name is shared as text', async () => {
  const { user, services } = await openNaming();
  const [name] = listDisplayedNames();

  await shareFirstName(user, 'Share as text');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(`${name} Chén `));
});

test('a failure to share text is reported', async () => {
  const { user, services } = await openNaming();
  services.shareText.mockRejectedValue(new Error('Share sheet unavailable'));

  await shareFirstName(user, 'Share as text');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
});

test('a name is shared as an image', async () => {
  const { user, services } = await openNaming();

  await shareFirstName(user, 'Share as image');

  expect(services.shareImage).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'xingyuan-name.png' }),
  );
});

describe('while the sheet closes after Share as text', () => {
  let app;
  beforeEach(async () => {
    // On a phone, the content stays mounted during the closing animation.
    jest.spyOn(bottomSheet, 'BottomSheetModal').mockImplementation(({ children }) => children);
    app = await openNaming();
    await shareFirstName(app.user, 'Share as text');
  });
  afterEach(() => bottomSheet.BottomSheetModal.mockRestore());

  test('a second tap does not share the text again', async () => {
    await app.user.press(screen.getByRole('button', { name: 'Share as text' }));

    expect(app.services.shareText).toHaveBeenCalledTimes(1);
  });

  test('Share as image opens no second system share sheet', async () => {
    await app.user.press(screen.getByRole('button', { name: 'Share as image' }));
    await advanceTime(100);

    expect(app.services.shareImage).not.toHaveBeenCalled();
  });
});

test('Retry loads the list after a failed read', async () => {
  const services = createTestServices();
  const readText = services.assets.readText.getMockImplementation();
  services.assets.readText.mockRejectedValue(new Error('Read failed'));
  const { user } = await openNaming({ services });
  services.assets.readText.mockImplementation(readText);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(listDisplayedNames()).not.toEqual([]);
});
