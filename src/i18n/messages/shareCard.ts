import { defineMessages } from '../defineMessages';

export const shareCard = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
