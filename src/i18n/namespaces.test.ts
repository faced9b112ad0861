import { listMessages } from '@dev/listMessages';

/** The English label translates the element’s character; the Chinese label is 五行. */
const EXEMPT_KEY = 'detail:fact.element';

const englishMessages = new Map(listMessages('en'));

function listPlaceholders(message) {
  return [...new Set(message.match(/(?<=\{\{)\w+/g))].sort();
}

test.each(['zh-Hans', 'zh-Hant'])(
  '%s messages use the same placeholders as English',
  (language) => {
    const messages = listMessages(language).filter(([key]) => key !== EXEMPT_KEY);

    const actual = messages.map(([key, message]) => `${key}: ${listPlaceholders(message)}`);
    const expected = messages.map(
      ([key]) => `${key}: ${listPlaceholders(englishMessages.get(key))}`,
    );

    expect(actual).toEqual(expected);
  },
);
