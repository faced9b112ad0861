import { SURNAMES } from '@/catalog/surnames';

import { formatFileName } from './cardFormats';

test('the file name of each surname has only ASCII letters', () => {
  const fileNames = SURNAMES.map((surname) => formatFileName(surname, 'paper', '4:5'));

  expect(fileNames.filter((name) => !/^xingyuan-[a-z]+-paper-4x5\.png$/.test(name))).toEqual([]);
});
