import { defineMessages } from '../defineMessages';

export const systemIntegration = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
