import { defineMessages } from '../defineMessages';

export const widgets = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
