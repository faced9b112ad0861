import { defineMessages } from '../defineMessages';

export const recite = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
