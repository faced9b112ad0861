import { defineMessages } from '../defineMessages';

export const usageGuide = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
