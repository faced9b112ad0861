import { defineMessages } from '../defineMessages';

export const notes = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
