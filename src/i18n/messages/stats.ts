import { defineMessages } from '../defineMessages';

export const stats = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
