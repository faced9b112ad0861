import { defineMessages } from '../defineMessages';

/** Each line of a topic's `tips` is one paragraph. */
export const usageGuide = defineMessages({
  en: {
    subtitle: 'What you can do in Xingyuan',
    openTopic: 'Try it',
    group: { read: 'Find and read', study: 'Study', keep: 'Make, keep and share' },
    topic: {
      home: {
        title: 'A surname a day',
        tips: 'Home shows a new surname each day, with a note on the season.\nOpen any surname to count the day towards your streak. A missed day resets it.',
      },
      mySurname: {
        title: 'Your own surname',
        tips: 'Choose it in Settings, or tap Set as mine on its page.\nIt is then always one tap from Home, and Naming starts with it.',
      },
      search: {
        title: 'Search',
        tips: 'Type simplified or traditional characters, pinyin with or without tones, zhuyin, or an English meaning.\nYour family’s own spelling works too, such as Ng, Teoh or Hsieh, and so does a hall name.\nYou can type a full name, and a small typo is forgiven.',
      },
      handwriting: {
        title: 'Look up by handwriting',
        tips: 'If you cannot type a character, draw it, in any stroke order.\nThe five closest characters appear. Tap a surname among them to read it.',
      },
      browse: {
        title: 'Browse',
        tips: 'Group the surnames by classic order, pinyin, strokes, element, population, origin and more.\nOpen a group to see it as cards, a grid or a list. The number of grid columns is in Settings.',
      },
      detail: {
        title: 'Read and listen',
        tips: 'An entry covers origins, halls, migration, figures, distribution and couplets, where they are recorded. Cultural notes are for reference only.\nTap Listen to hear the page. Press and hold a paragraph to copy, speak or translate it.\nThe Aa button changes the text size and the reading mode.',
      },
      recite: {
        title: 'Recite the classic',
        tips: 'Tap any line to play from there. The bar below moves through the text, loops a line and sets the speed and voice.\nTap the circle at the end of a hard line to give it a vermilion mark.\nTap the eye button to hide the text, pause after each line or loop a range. Your place is remembered.',
      },
      academy: {
        title: 'Quizzes and flashcards',
        tips: 'The Academy has five modes. A round is ten questions, and each mode keeps your best score.\nOn a flashcard, Known and Again decide when it comes back. A surname is mastered only when you mark it so.',
      },
      tracer: {
        title: 'Trace the strokes',
        tips: 'Tap Trace on any surname to watch its stroke order, then write each stroke yourself.\nAfter three misses, a hint shows the way.',
      },
      stats: {
        title: 'Charts',
        tips: 'Stats compares the surnames by population, element, strokes, initial and province.\nTap a bar or a slice to list its surnames.',
      },
      naming: {
        title: 'Name a child',
        tips: 'Choose a surname, and if you wish a gender, an element and a length, to see 20 names with their meanings.\nFix a generation character or avoid others. Keep a shortlist, and share any name as text or an image.',
      },
      favourites: {
        title: 'Favourites and lists',
        tips: 'Tap the bookmark on a surname to keep it, or Add to list to put it in a list of your own.\nIn Favourites, tap Edit to remove surnames, or to rename or delete a list.\nRemoved something by mistake? Tap Undo within five seconds.',
      },
      notes: {
        title: 'Notes',
        tips: 'Tap Note on any surname and write up to 2,000 characters. It is saved as you type.\nMy notes, on Home, lists them all.',
      },
      shareCard: {
        title: 'Share a card',
        tips: 'Tap Share on any surname, and choose from eight styles and four shapes.\nSave the card to Photos or send it to another app.',
      },
      system: {
        title: 'Outside the app',
        tips: 'Widgets show the Daily Surname, your own surname, trivia and your progress.\nTurn on the daily reminder in Settings, where you will also find a guide to shortcuts and controls.',
      },
      data: {
        title: 'Back up and move',
        tips: 'In the Data Hub, export your data as one text file and keep it somewhere safe.\nImport the file on a new phone. It is merged with what is already there.\nThe Data Hub also shows your history, and clears history, notes or progress.',
      },
    },
  },
  'zh-Hans': {
    subtitle: '在姓苑可以做些什么',
    openTopic: '去试试',
    group: { read: '查找与阅读', study: '学习', keep: '创作、收藏与分享' },
    topic: {
      home: {
        title: '每日一姓',
        tips: '首页每天介绍一个姓氏，并附上时令小记。\n打开任一姓氏，当天就计入连续阅读；中断一天则重新开始。',
      },
      mySurname: {
        title: '我的姓氏',
        tips: '可以在设置里选择，也可以在姓氏页直接设为自己的姓。\n设好后在首页点一下就能打开，起名时也会默认用它。',
      },
      search: {
        title: '搜索',
        tips: '可以输入简体字、繁体字、拼音（声调可省略）、注音，或英文释义。\n家里沿用的拼写（如 Ng、Teoh、Hsieh）和堂号也能搜到。\n可以输入全名，拼错一个字母也能找到。',
      },
      handwriting: {
        title: '手写查找',
        tips: '打不出来的字可以照着写，笔顺不限。\n写完会列出最接近的五个字，点其中的姓氏即可阅读。',
      },
      browse: {
        title: '浏览',
        tips: '可按百家姓顺序、拼音、笔画、五行、人口、来源等分组。\n打开一组后，可用卡片、网格或列表查看。网格的列数在设置里调整。',
      },
      detail: {
        title: '阅读与朗读',
        tips: '条目收录有据可查的源流、郡望堂号、迁徙、名人、分布和楹联。文化小记仅供参考。\n点“朗读”可以听全文；长按一段文字可以复制、朗读或翻译。\n点 Aa 按钮可以调整字号和阅读模式。',
      },
      recite: {
        title: '诵读百家姓',
        tips: '点任一句，就从那里开始播放。底栏可以拖动进度、单句循环、调整语速和语音。\n遇到难记的句子，点句末的圆圈即可用朱笔圈点。\n点眼睛按钮可以遮住文字、逐句跟读或循环一段。下次打开会回到上次的位置。',
      },
      academy: {
        title: '测验与闪卡',
        tips: '学堂有五种练习，每轮十题，各自保留最高分。\n闪卡会按你的回答安排下次复习。只有你亲自标记，一个姓氏才算“已掌握”。',
      },
      tracer: {
        title: '描红',
        tips: '在任一姓氏页点“描红”，先看笔顺，再逐笔书写。\n同一笔写错三次，会出现提示。',
      },
      stats: {
        title: '统计图表',
        tips: '按人口、五行、笔画、首字母和省份比较各个姓氏。\n点图中的条形或扇区，可以列出其中的姓氏。',
      },
      naming: {
        title: '给孩子起名',
        tips: '选好姓氏，再按需要选性别、五行和字数，就能看到 20 个名字及其寓意。\n可以指定字辈，或避开某些字。中意的名字可以加入备选，也可以用文字或图片分享。',
      },
      favourites: {
        title: '收藏与列表',
        tips: '在姓氏页点书签即可收藏；点“加入列表”可以放进自己建的列表。\n在收藏页点“编辑”，可以移除姓氏、重命名或删除列表。\n删错了？五秒内点“撤销”就能恢复。',
      },
      notes: {
        title: '笔记',
        tips: '在任一姓氏页点“笔记”，最多可写 2000 字，边写边自动保存。\n首页的“我的笔记”会列出全部笔记。',
      },
      shareCard: {
        title: '分享卡片',
        tips: '在任一姓氏页点“分享”，有八种样式、四种比例可选。\n卡片可以存入相册，或发送到其他应用。',
      },
      system: {
        title: '在应用之外',
        tips: '小组件可以显示每日一姓、我的姓氏、姓氏趣闻和学习进度。\n在设置里可以开启每日提醒，也能找到快捷方式与控件的指南。',
      },
      data: {
        title: '备份与换机',
        tips: '在数据中心把数据导出为一个文本文件，妥善保存。\n在新手机上导入这个文件，会与已有的数据合并。\n数据中心还能查看阅读记录，或清除阅读记录、笔记和学习进度。',
      },
    },
  },
  'zh-Hant': {
    subtitle: '在姓苑可以做些什麼',
    openTopic: '去試試',
    group: { read: '查詢與閱讀', study: '學習', keep: '創作、收藏與分享' },
    topic: {
      home: {
        title: '每日一姓',
        tips: '首頁每天介紹一個姓氏，並附上時令小記。\n開啟任一姓氏，當天就計入連續閱讀；中斷一天則重新開始。',
      },
      mySurname: {
        title: '我的姓氏',
        tips: '可以在設定裡選擇，也可以在姓氏頁直接設為自己的姓。\n設好後在首頁點一下就能開啟，取名時也會預設用它。',
      },
      search: {
        title: '搜尋',
        tips: '可以輸入繁體字、簡體字、注音、拼音（聲調可省略），或英文釋義。\n家裡沿用的拼法（如 Ng、Teoh、Hsieh）和堂號也找得到。\n可以輸入全名，拼錯一個字母也沒關係。',
      },
      handwriting: {
        title: '手寫查詢',
        tips: '打不出來的字可以照著寫，筆順不限。\n寫完會列出最接近的五個字，點其中的姓氏即可閱讀。',
      },
      browse: {
        title: '瀏覽',
        tips: '可依百家姓順序、拼音、筆畫、五行、人口、來源等分組。\n開啟一組後，可用卡片、格狀或列表檢視。格狀版面的欄數在設定裡調整。',
      },
      detail: {
        title: '閱讀與朗讀',
        tips: '條目收錄有據可查的源流、郡望堂號、遷徙、名人、分布和楹聯。文化小記僅供參考。\n點「朗讀」可以聽全文；長按一段文字可以複製、朗讀或翻譯。\n點 Aa 按鈕可以調整字級和閱讀模式。',
      },
      recite: {
        title: '誦讀百家姓',
        tips: '點任一句，就從那裡開始播放。底部可以拖曳進度、單句循環、調整語速和語音。\n遇到難記的句子，點句末的圓圈即可用硃筆圈點。\n點眼睛按鈕可以遮住文字、逐句跟讀或循環一段。下次開啟會回到上次的位置。',
      },
      academy: {
        title: '測驗與字卡',
        tips: '學堂有五種練習，每回合十題，各自保留最高分。\n字卡會依你的回答安排下次複習。只有你親自標記，一個姓氏才算「已掌握」。',
      },
      tracer: {
        title: '描紅',
        tips: '在任一姓氏頁點「描紅」，先看筆順，再逐筆書寫。\n同一筆寫錯三次，會出現提示。',
      },
      stats: {
        title: '統計圖表',
        tips: '依人口、五行、筆畫、首字母和省份比較各個姓氏。\n點圖中的長條或扇形，可以列出其中的姓氏。',
      },
      naming: {
        title: '替孩子取名',
        tips: '選好姓氏，再依需要選性別、五行和字數，就能看到 20 個名字及其寓意。\n可以指定字輩，或避開某些字。中意的名字可以加入備選，也可以用文字或圖片分享。',
      },
      favourites: {
        title: '收藏與清單',
        tips: '在姓氏頁點書籤即可收藏；點「加入清單」可以放進自己建立的清單。\n在收藏頁點「編輯」，可以移除姓氏、重新命名或刪除清單。\n刪錯了？五秒內點「復原」就能找回。',
      },
      notes: {
        title: '筆記',
        tips: '在任一姓氏頁點「筆記」，最多可寫 2000 字，邊寫邊自動儲存。\n首頁的「我的筆記」會列出全部筆記。',
      },
      shareCard: {
        title: '分享卡片',
        tips: '在任一姓氏頁點「分享」，有八種樣式、四種比例可選。\n卡片可以儲存到相簿，或傳送到其他 App。',
      },
      system: {
        title: '在 App 之外',
        tips: '小工具可以顯示每日一姓、我的姓氏、姓氏趣聞和學習進度。\n在設定裡可以開啟每日提醒，也能找到捷徑與控制項目的指南。',
      },
      data: {
        title: '備份與換機',
        tips: '在資料中心把資料匯出成一個文字檔，妥善保存。\n在新手機上匯入這個檔案，會與現有的資料合併。\n資料中心還能查看閱讀紀錄，或清除閱讀紀錄、筆記和學習進度。',
      },
    },
  },
});
