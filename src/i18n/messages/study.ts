import { defineMessages } from '../defineMessages';

export const study = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
