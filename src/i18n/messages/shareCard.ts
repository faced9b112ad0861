import { defineMessages } from '../defineMessages';

export const shareCard = defineMessages({
  en: {
    export: {
      saved: 'Saved to Photos',
      captureFailed: 'The image could not be made. Please try again.',
      saveFailed: 'The image could not be saved. Check that the phone has free space.',
      shareFailed: 'The image could not be shared. Please try again.',
    },
  },
  'zh-Hans': {
    export: {
      saved: '已保存到相册',
      captureFailed: '未能生成图片，请再试一次。',
      saveFailed: '未能保存图片，请检查手机是否还有存储空间。',
      shareFailed: '未能分享图片，请再试一次。',
    },
  },
  'zh-Hant': {
    export: {
      saved: '已儲存到相簿',
      captureFailed: '無法產生圖片，請再試一次。',
      saveFailed: '無法儲存圖片，請檢查手機是否還有儲存空間。',
      shareFailed: '無法分享圖片，請再試一次。',
    },
  },
});
