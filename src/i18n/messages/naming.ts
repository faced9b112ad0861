import { defineMessages } from '../defineMessages';

export const naming = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
