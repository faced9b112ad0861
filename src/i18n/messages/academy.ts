import { defineMessages } from '../defineMessages';

export const academy = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
