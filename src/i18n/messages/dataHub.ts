import { defineMessages } from '../defineMessages';

export const dataHub = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
