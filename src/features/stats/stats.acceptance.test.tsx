import { screen } from '@testing-library/react-native';

import { getSurname, SURNAMES } from '@/catalog/surnames';
import { getSurnameId } from '@dev/getSurnameId';
import { renderApp } from '@dev/testing/renderApp';

test('acceptance 6: the "7" bar of the strokes chart lists only 7-stroke surnames', async () => {
  const expectedCount = SURNAMES.filter(
    ({ simplifiedStrokeCount }) => simplifiedStrokeCount === 7,
  ).length;
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Stats' }));
  await user.press(screen.getByRole('radio', { name: 'Strokes' }));

  await user.press(screen.getByRole('button', { name: `7 strokes, ${expectedCount} surnames` }));

  const names = screen
    .getAllByLabelText(/^\p{Script=Han}+ /u)
    .map((tile) => tile.props.accessibilityLabel.split(' ')[0]);
  expect(
    new Set(names.map((name) => getSurname(getSurnameId(name)).simplifiedStrokeCount)),
  ).toEqual(new Set([7]));
  expect(screen.getByText(`Strokes · ${expectedCount} surnames`)).toBeVisible();
});
