import { createBounds } from './geometry';
import { layOutVerticalText } from './verticalText';

const BOUNDS = createBounds(0, 0, 100, 600);

test('a short text is spread evenly down one column', () => {
  expect(layOutVerticalText('陈氏', BOUNDS, 'rightToLeft')).toEqual([
    { character: '陈', square: { centerX: 50, centerY: 150, size: 100 } },
    { character: '氏', square: { centerX: 50, centerY: 450, size: 100 } },
  ]);
});

test.each([
  ['rightToLeft', [75, 25]],
  ['leftToRight', [25, 75]],
])('a long text continues in a second column, %s', (columnOrder, expectedXs) => {
  const characters = layOutVerticalText('字'.repeat(12), BOUNDS, columnOrder);

  expect([...new Set(characters.map(({ square }) => square.centerX))]).toEqual(expectedXs);
});
