import { defineMessages } from '../defineMessages';

export const tracer = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
