import { createLocalizer } from './createLocalizer';
import { loadContent } from './loadContent';
import { validateEntry } from './validateEntry';
import { buildClassicLines } from '../assets/buildClassicLines';

const content = loadContent('content');
const localizer = createLocalizer(content);

function getEntry(traditional) {
  return content.entries.find((entry) => entry.traditional === traditional);
}

function convertText(text, entry) {
  return localizer.localizeChinese(text, entry).hant;
}

describe('surnames', () => {
  test.each('范姓 于氏 余姓 岳姓 涂姓 游姓 姜姓 沈氏 朴姓 段干 百里'.split(' '))(
    '%s is unchanged',
    (text) => {
      expect(convertText(text)).toBe(text);
    },
  );

  test('钟姓 becomes 鍾姓', () => {
    expect(convertText('钟姓')).toBe('鍾姓');
  });

  test.each([
    [181, '郁姓', '郁姓'],
    [284, '郁姓', '鬱姓'],
    [398, '后姓', '后姓'],
    [480, '后姓', '後姓'],
  ])('entry %i converts %s to %s', (id, text, expected) => {
    expect(convertText(text, content.entries[id - 1])).toBe(expected);
  });

  test('a surname without 姓 or 氏 is protected in its own entry', () => {
    expect(convertText('受封于余', getEntry('余'))).toBe('受封於余');
  });

  test.each([
    ['见于姓氏书', '見於姓氏書'],
    ['之后姓李', '之後姓李'],
    ['古书里姓释的人', '古書裡姓釋的人'],
  ])('a function word before 姓 is converted in %s', (text, expected) => {
    expect(convertText(text)).toBe(expected);
  });

  test.each(['聞莘黨翟', '郁單杭洪', '池喬陰鬱', '查后荊紅', '況後有琴'])(
    'the classic prints %s',
    (line) => {
      expect(buildClassicLines(content, localizer).map(({ hant }) => hant)).toContain(line);
    },
  );
});

describe('figures', () => {
  test('each name starts with the traditional form or a variant of its surname', () => {
    const mismatchedNames = content.entries.flatMap((entry) => {
      const forms = [entry.traditional, ...entry.variantForms];
      return entry.figures
        .map(({ name }) => convertText(name.zh, entry))
        .filter((name) => !forms.some((form) => name.startsWith(form)));
    });

    expect(mismatchedNames).toEqual([]);
  });

  test.each([
    ['于谦', '于謙'],
    ['余象斗', '余象斗'],
    ['种师道', '种師道'],
    ['宁戚', '甯戚'],
  ])('%s becomes %s in another entry', (name, expected) => {
    expect(convertText(name, getEntry('趙'))).toBe(expected);
  });
});

describe('overrides', () => {
  test('a phrase takes precedence over the default of a character', () => {
    expect(convertText('范武子是典范')).toBe('范武子是典範');
  });

  test('a phrase takes precedence over the surname of the entry', () => {
    expect(convertText('典范', getEntry('范'))).toBe('典範');
  });

  test('an override of an entry keeps a simplified form that is the subject', () => {
    expect(convertText('“宝”的繁体作“寶”', getEntry('寶'))).toBe('「宝」的繁體作「寶」');
  });

  test('an override of an entry does not apply to another entry', () => {
    expect(convertText('写作“党”', getEntry('趙'))).toBe('寫作「黨」');
  });

  test.each([
    ['a phrase that the entry lacks', { 龘龘: '龘龘' }, 'traditionalOverrides.龘龘'],
    ['a replacement of a different length', { 赵: '趙姓' }, 'traditionalOverrides.赵'],
  ])('%s is reported', (_name, traditionalOverrides, field) => {
    const entry = { ...getEntry('趙'), traditionalOverrides };

    expect(validateEntry(entry, new Set(content.sources.keys()))).toMatchObject([{ field }]);
  });
});

describe('English text', () => {
  test('a quoted character is converted', () => {
    const text = { zh: '张', en: 'The surname is written 张.' };

    expect(localizer.localizeText(text).enHant).toBe('The surname is written 張.');
  });

  test('a comparison of the scripts has no traditional version', () => {
    const text = { zh: '宝', en: '寶 was simplified to 宝.' };

    expect(localizer.localizeText(text)).not.toHaveProperty('enHant');
  });
});
