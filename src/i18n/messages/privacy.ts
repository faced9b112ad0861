import { defineMessages } from '../defineMessages';

/** The bundled privacy statement, which is part of the `settings` namespace. */
export const privacy = defineMessages({
  en: {
    title: 'Privacy',
    headline: 'Your data stays yours',
    summary: 'Xingyuan has no account, no ads and no tracking. We collect nothing about you.',
    storage: {
      title: 'Kept on your device',
      body: 'Your surname, favourites, notes, reading history, progress and settings are stored on this device. If you use your phone’s own backup service, it may include them.',
    },
    processing: {
      title: 'Worked out on your device',
      body: 'Search, handwriting recognition and name ideas run in the app, and nothing is uploaded. Reading aloud passes the text of the entry to your phone’s speech engine.',
    },
    sharing: {
      title: 'Shared only when you choose',
      body: 'A card, a name or a backup goes only where you send it. A backup is plain text, so anyone with the file can read your notes. Cloud sync, where it is available, and system search stay off until you turn them on.',
    },
    permissions: {
      title: 'Permissions',
      body: 'Xingyuan asks to send notifications when you turn on the daily reminder, and to add to Photos when you save an image. It never reads your photos, contacts, location or microphone.',
    },
    network: {
      title: 'The internet',
      body: 'Everything you read and study works offline. The privacy, store and tip links open outside the app, where those sites’ own policies apply.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Clear your history, notes or progress in the Data Hub. Uninstalling the app removes its data from this device; files and images that you exported remain.',
    },
  },
  'zh-Hans': {
    title: '隐私',
    headline: '你的数据只属于你',
    summary: '姓苑没有账号，没有广告，也不做追踪。我们不收集你的任何信息。',
    storage: {
      title: '保存在本机',
      body: '你的姓氏、收藏、笔记、阅读记录、学习进度和设置都保存在这台设备上。如果你开启了手机自带的备份，其中可能包含这些数据。',
    },
    processing: {
      title: '在本机处理',
      body: '搜索、手写识别和起名都在应用内完成，不会上传。朗读时，条目的文字会交给手机的语音引擎。',
    },
    sharing: {
      title: '分享由你决定',
      body: '卡片、名字和备份只会发到你指定的地方。备份是纯文本，拿到文件的人都能读到你的笔记。云同步（如可用）和系统搜索默认关闭，由你决定是否开启。',
    },
    permissions: {
      title: '权限',
      body: '开启每日提醒时，姓苑会请求通知权限；保存图片时，会请求添加到相册的权限。它不会读取你的照片、通讯录、位置或麦克风。',
    },
    network: {
      title: '网络',
      body: '阅读和学习的功能全部可以离线使用。隐私页面、应用商店和打赏链接在应用之外打开，适用相应网站的政策。',
    },
    deletion: {
      title: '删除数据',
      body: '你可以在数据中心清除阅读记录、笔记或学习进度。卸载应用会删除它在本机的数据，已导出的文件和图片会保留。',
    },
  },
  'zh-Hant': {
    title: '隱私權',
    headline: '你的資料只屬於你',
    summary: '姓苑沒有帳號，沒有廣告，也不做追蹤。我們不蒐集你的任何資訊。',
    storage: {
      title: '儲存在本機',
      body: '你的姓氏、收藏、筆記、閱讀紀錄、學習進度和設定都儲存在這部裝置上。如果你開啟了手機內建的備份，其中可能包含這些資料。',
    },
    processing: {
      title: '在本機處理',
      body: '搜尋、手寫辨識和取名都在 App 內完成，不會上傳。朗讀時，條目的文字會交給手機的語音引擎。',
    },
    sharing: {
      title: '分享由你決定',
      body: '卡片、名字和備份只會傳到你指定的地方。備份是純文字，拿到檔案的人都能讀到你的筆記。雲端同步（若有提供）和系統搜尋預設關閉，由你決定是否開啟。',
    },
    permissions: {
      title: '權限',
      body: '開啟每日提醒時，姓苑會要求通知權限；儲存圖片時，會要求加入相簿的權限。它不會讀取你的照片、聯絡人、位置或麥克風。',
    },
    network: {
      title: '網路',
      body: '閱讀和學習的功能全部可以離線使用。隱私權頁面、商店和贊助連結會在 App 之外開啟，適用各網站的政策。',
    },
    deletion: {
      title: '刪除資料',
      body: '你可以在資料中心清除閱讀紀錄、筆記或學習進度。解除安裝 App 會刪除它在本機的資料，已匯出的檔案和圖片會保留。',
    },
  },
});
