import { defineMessages } from '../defineMessages';

export const favourites = defineMessages({
  en: { defaultList: 'My favourites' },
  'zh-Hans': { defaultList: '我的收藏' },
  'zh-Hant': { defaultList: '我的收藏' },
});
