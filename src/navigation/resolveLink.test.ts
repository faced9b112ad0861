import * as fc from 'fast-check';

import { selectDailyPick } from '@/catalog/dailyPick';
import { SCREEN_PATHS } from '@/routes/paths';
import { SYSTEM_ACTIONS } from '@/routes/systemActions';
import { getSurnameId } from '@dev/getSurnameId';

import { resolveLink } from './resolveLink';

const CONTEXT = { today: '2027-01-08', random: () => 0 };
const SAMPLE_PARAMS = {
  surnameId: '10',
  dimension: 'element',
  bucketKey: 'wood',
  mode: 'pinyin',
  purpose: 'naming',
};

test.each(Object.entries(SCREEN_PATHS).filter(([name]) => name !== 'Tabs'))(
  'the screen %s has the link %s',
  (name, pattern) => {
    const path = pattern.replace(/:(\w+)/g, (_match, key) => SAMPLE_PARAMS[key]);

    expect(resolveLink(path, CONTEXT).name).toBe(name);
  },
);

test.each(Object.entries(SCREEN_PATHS.Tabs.screens))(
  'the tab %s has the link %s',
  (screen, path) => {
    expect(resolveLink(path, CONTEXT)).toEqual({ name: 'Tabs', params: { screen } });
  },
);

test.each(SYSTEM_ACTIONS)('the system action $name is a valid link', ({ name }) => {
  expect(resolveLink(name, CONTEXT).name).not.toBe('NotFound');
});

test.each([
  ['10', 10],
  ['陈', 10],
  ['陳', 10],
  ['%E9%99%88', 10],
  ['歐陽', getSurnameId('欧阳')],
  ['郁', 181],
  ['鬱', 284],
])('surname/%s opens surname %i', (text, surnameId) => {
  expect(resolveLink(`surname/${text}`, CONTEXT)).toEqual({
    name: 'Detail',
    params: { surnameId },
  });
});

test.each(['daily', '/daily/', 'daily?source=widget'])('%s opens the pick of today', (path) => {
  expect(resolveLink(path, CONTEXT).params.surnameId).toBe(
    selectDailyPick(CONTEXT.today).surname.id,
  );
});

test.each([
  [0, 1],
  [0.999999, 967],
])('random maps the value %f to surname %i', (value, surnameId) => {
  expect(resolveLink('random', { ...CONTEXT, random: () => value }).params).toEqual({ surnameId });
});

test.each([
  ['recite?line=20', { line: 20 }],
  ['recite', {}],
  ['search?q=Tr%E1%BA%A7n', { q: 'Trần' }],
  ['naming?surnameId=陈', { surnameId: 10 }],
  ['browse/strokes/64', { dimension: 'strokes', bucketKey: '64' }],
])('%s has the parameters %j', (path, expectedParams) => {
  expect(resolveLink(path, CONTEXT).params).toEqual(expectedParams);
});

test('an undeclared parameter does not reach the screen', () => {
  expect(resolveLink('surname/10/note?body=text', CONTEXT).params).toEqual({ surnameId: 10 });
});

test.each(['', '/', '?source=widget'])('the empty path "%s" has no route', (path) => {
  expect(resolveLink(path, CONTEXT)).toBeNull();
});

test.each([
  'unknown',
  'surname',
  'surname/0',
  'surname/968',
  'surname/1.5',
  'surname/1e2',
  'surname/猫',
  'surname/%E9%99',
  'surname/10/delete',
  'surname/968/trace',
  'surname/10?dimension=size',
  'recite?line=0',
  'recite?line=143',
  'recite?line=abc',
  'search?q=a&q=b',
  `search?q=${'a'.repeat(101)}`,
  'academy/exam',
  'browse/size/1',
  'browse/element/plastic',
  'browse/strokes/many',
  'naming?surnameId=9999',
  'picker/other',
])('%s is not found', (path) => {
  expect(resolveLink(path, CONTEXT)).toEqual({ name: 'NotFound' });
});

test('no path throws', () => {
  const prefix = fc.constantFrom('', 'surname/', 'browse/pinyin/', 'recite?', 'search?q=', 'home?');
  const suffix = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(prefix, suffix, (start, end) => {
      expect(() => resolveLink(start + end, CONTEXT)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
