import { defineMessages } from '../defineMessages';

export const systemGuides = defineMessages({
  en: {
    widgets: {
      title: 'Widgets',
      subtitle: 'Surnames at a glance',
      add: 'Add',
      addLabel: 'Add {{title}}',
      addFailed: 'This launcher cannot add it from here. Follow the steps below.',
      note: 'Widgets change at midnight, and follow your language and accent colour.',
    },
    shortcuts: {
      title: 'Shortcuts',
      subtitle: 'Tap any shortcut to try it',
    },
    launcher: {
      title: 'App icon menu',
      first: 'Touch and hold the Xingyuan icon.',
      second: 'Choose a shortcut from the menu.',
    },
    search: { title: 'System search', action: 'Turn on or off in the Data Hub' },
    links: {
      title: 'Links',
      note: 'Tap a link to copy it for a note or an automation. A link does nothing but open a page.',
      copied: 'Link copied',
      surname: 'One surname',
    },
    lockScreen: {
      title: 'Add to the Lock Screen',
      first: 'Touch and hold the Lock Screen, then tap Customise.',
      second: 'Tap the widget area and choose Xingyuan.',
    },
    liveActivity: {
      title: 'Live Activity',
      first: 'In Recite, open Voice and speed and turn on Live Activity.',
      second: 'Play, then lock your phone. iOS may pause its updates until you return to the app.',
    },
    ios: {
      homeScreen: {
        title: 'Add to the Home Screen',
        first: 'Touch and hold an empty part of the Home Screen.',
        second: 'Tap Edit, then Add Widget. Before iOS 18, tap the + button.',
        third: 'Choose Xingyuan, swipe to a widget and tap Add Widget.',
      },
      controls: {
        title: 'Control Centre',
        first: 'On iOS 18 or later, open Control Centre and tap + at the top left.',
        second: 'Tap Add a Control and search for Xingyuan.',
      },
      voice: {
        title: 'Siri',
        note: 'Say a phrase with Siri set to English. You will find the same actions in the Shortcuts app.',
      },
      searchNote: 'Spotlight can find every surname, but never your notes.',
    },
    android: {
      homeScreen: {
        title: 'Add to the Home screen',
        first: 'Touch and hold an empty part of the Home screen.',
        second: 'Tap Widgets and find Xingyuan.',
        third: 'Drag a widget into position. Make it wider to see more.',
      },
      controls: {
        title: 'Quick Settings',
        first: 'Swipe down twice from the top, then tap the pencil.',
        second: 'Drag a Xingyuan tile in among your tiles.',
      },
      voice: {
        title: 'Google Assistant',
        note: 'Say a phrase in English. Support depends on your assistant and region.',
      },
      searchNote:
        'Launchers that search shortcuts can find your surname and the most common ones. Your notes are never indexed.',
    },
  },
  'zh-Hans': {
    widgets: {
      title: '小组件',
      subtitle: '抬眼就能看到姓氏',
      add: '添加',
      addLabel: '添加{{title}}',
      addFailed: '当前桌面不支持直接添加，请按下方步骤操作。',
      note: '午夜更新，并跟随你的语言和强调色。',
    },
    shortcuts: {
      title: '快捷方式',
      subtitle: '轻点任一项即可试用',
    },
    launcher: { title: '图标菜单', first: '长按姓苑图标。', second: '在菜单中选择一项。' },
    search: { title: '系统搜索', action: '在数据中心开启或关闭' },
    links: {
      title: '链接',
      note: '轻点即可复制，用于备忘录或自动化。链接只会打开页面。',
      copied: '已复制链接',
      surname: '某个姓氏',
    },
    lockScreen: {
      title: '添加到锁定屏幕',
      first: '长按锁定屏幕，轻点“自定”。',
      second: '轻点小组件区域，选择姓苑。',
    },
    liveActivity: {
      title: '实时活动',
      first: '在“诵读”中打开“语音与语速”，开启实时活动。',
      second: '开始播放后锁屏即可看到。回到应用之前，iOS 可能会暂停更新。',
    },
    ios: {
      homeScreen: {
        title: '添加到主屏幕',
        first: '长按主屏幕的空白处。',
        second: '轻点“编辑”，再点“添加小组件”。iOS 18 之前请轻点 + 按钮。',
        third: '选择姓苑，滑到想要的样式，轻点“添加小组件”。',
      },
      controls: {
        title: '控制中心',
        first: '在 iOS 18 或更新版本中打开控制中心，轻点左上角的 + 按钮。',
        second: '轻点“添加控制”，搜索姓苑。',
      },
      voice: {
        title: 'Siri',
        note: 'Siri 设为中文时，说出其中一句即可。“快捷指令”App 里也有这些操作。',
      },
      searchNote: '“聚焦”可以搜到全部姓氏。笔记不会编入索引。',
    },
    android: {
      homeScreen: {
        title: '添加到主屏幕',
        first: '长按主屏幕的空白处。',
        second: '点按“微件”或“小组件”，找到姓苑。',
        third: '把小组件拖到合适的位置，拉宽可显示更多内容。',
      },
      controls: {
        title: '快捷设置',
        first: '从屏幕顶部向下滑动两次，点按铅笔图标。',
        second: '把姓苑的图块拖入面板。',
      },
      voice: {
        title: 'Google 助理',
        note: '请用英语说出其中一句。是否可用取决于你的助理和所在地区。',
      },
      searchNote: '支持搜索快捷方式的桌面可以搜到你的姓氏和最常见的姓氏。笔记不会编入索引。',
    },
  },
  'zh-Hant': {
    widgets: {
      title: '小工具',
      subtitle: '一眼就能看到姓氏',
      add: '加入',
      addLabel: '加入{{title}}',
      addFailed: '目前的主畫面應用程式不支援直接加入，請依下方步驟操作。',
      note: '午夜更新，並跟隨你的語言和強調色。',
    },
    shortcuts: {
      title: '捷徑',
      subtitle: '點一下任一項即可試用',
    },
    launcher: { title: '圖示選單', first: '按住姓苑圖示。', second: '在選單中選擇一項。' },
    search: { title: '系統搜尋', action: '在資料中心開啟或關閉' },
    links: {
      title: '連結',
      note: '點一下即可複製，用於備忘錄或自動化操作。連結只會開啟頁面。',
      copied: '已複製連結',
      surname: '某個姓氏',
    },
    lockScreen: {
      title: '加入鎖定畫面',
      first: '按住鎖定畫面，點一下「自訂」。',
      second: '點一下小工具區域，選擇姓苑。',
    },
    liveActivity: {
      title: '即時動態',
      first: '在「誦讀」中點「語音與語速」，開啟即時動態。',
      second: '開始播放後鎖定手機即可看到。回到 App 之前，iOS 可能會暫停更新。',
    },
    ios: {
      homeScreen: {
        title: '加入主畫面',
        first: '按住主畫面的空白處。',
        second: '點一下「編輯」，再點「加入小工具」。iOS 18 之前請點一下 + 按鈕。',
        third: '選擇姓苑，滑到想要的樣式，點一下「加入小工具」。',
      },
      controls: {
        title: '控制中心',
        first: '在 iOS 18 或以上版本開啟控制中心，點一下左上角的 + 按鈕。',
        second: '點一下「加入控制項目」，搜尋姓苑。',
      },
      voice: {
        title: 'Siri',
        note: 'Siri 設為中文時，說出其中一句即可。「捷徑」App 裡也有這些動作。',
      },
      searchNote: 'Spotlight 可以搜尋到全部姓氏。筆記不會編入索引。',
    },
    android: {
      homeScreen: {
        title: '加入主畫面',
        first: '按住主畫面的空白處。',
        second: '輕觸「小工具」，找到姓苑。',
        third: '把小工具拖到合適的位置，拉寬可顯示更多內容。',
      },
      controls: {
        title: '快速設定',
        first: '從螢幕頂端向下滑動兩次，輕觸鉛筆圖示。',
        second: '把姓苑的設定方塊拖入面板。',
      },
      voice: {
        title: 'Google 助理',
        note: '請用英語說出其中一句。是否可用取決於你的助理和所在地區。',
      },
      searchNote: '支援搜尋捷徑的主畫面應用程式可以找到你的姓氏和最常見的姓氏。筆記不會編入索引。',
    },
  },
});
