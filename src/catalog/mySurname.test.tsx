import { screen } from '@testing-library/react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { renderApp } from '@dev/testing/renderApp';

const surnameId = getSurnameId('张');
const settings = { mySurnameId: surnameId, familySpelling: { surnameId, text: 'Teoh' } };

test.each([
  ['a whole spelling', 'cheung', /Cheung/],
  ['a spelling in a full name', 'Maggie Cheung', /Cheung/],
  ['a corrected spelling', 'chueng', /Zhāng/],
  ['the start of a spelling', 'cheun', /Zhāng/],
  ['its character', '张', /Zhāng/],
])('Home names the surname that was chosen by %s', async (_description, query, expectedText) => {
  const { user } = await renderApp({ path: 'picker/mySurname', settings });
  await user.paste(screen.getByRole('searchbox'), query);

  await user.press(await screen.findByRole('button', { name: '张 Zhāng' }));

  expect(screen.getByRole('button', { name: /^My surname/ })).toHaveTextContent(expectedText);
});

test('Detail lists the family spelling first', async () => {
  await renderApp({ path: 'surname/张', settings });

  const [firstSpelling] = await screen.findAllByText(/^(Chang|Cheung|Teoh)$/);

  expect(firstSpelling).toHaveTextContent('Teoh');
});

test('the share card starts with the family spelling', async () => {
  await renderApp({ path: 'surname/张/share', settings });

  expect(await screen.findByRole('button', { name: 'Family spelling, Teoh' })).toBeVisible();
});

test('the share card of another surname starts without the family spelling', async () => {
  await renderApp({ path: 'surname/陈/share', settings });

  expect(await screen.findByRole('button', { name: 'Family spelling, None' })).toBeVisible();
});
