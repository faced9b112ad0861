import { Converter } from 'opencc-js/cn2t';

import { listMessages } from '@dev/listMessages';

const convertToTraditional = Converter({ from: 'cn', to: 'tw' });

/** Standard in Taiwan, although OpenCC replaces a character of each. */
const VALID_WORD_PATTERN = /台山|了解|分布|占/g;

test('zh-Hant messages contain no simplified characters', () => {
  const messages = listMessages('zh-Hant').map(
    ([key, message]) => `${key}: ${message.replace(VALID_WORD_PATTERN, '')}`,
  );

  expect(messages).toEqual(messages.map(convertToTraditional));
});
