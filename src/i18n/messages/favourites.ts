import { defineMessages } from '../defineMessages';

export const favourites = defineMessages({ en: {}, 'zh-Hans': {}, 'zh-Hant': {} });
