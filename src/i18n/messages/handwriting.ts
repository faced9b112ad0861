import { defineMessages } from '../defineMessages';

export const handwriting = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
