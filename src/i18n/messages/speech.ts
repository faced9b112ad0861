import { defineMessages } from '../defineMessages';

export const speech = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
