import { defineMessages } from '../defineMessages';

export const study = defineMessages({
  en: {
    subtitle: 'Recite, practise and explore',
    recite: {
      position: 'Line {{lineNumber}} of {{total}}',
      start: 'Learn the classic, one line at a time',
      resume: 'Continue reciting',
      markCount_one: '{{count}}\u00A0line marked',
      markCount_other: '{{count}}\u00A0lines marked',
    },
    description: {
      academy: 'Quizzes and flashcards',
      handwriting: 'Find a surname by drawing it',
      stats: 'The surnames in charts',
      naming: 'Given names for your surname',
    },
    noCardsDue: 'No cards due',
    progressLabel: 'Progress, {{knownCount}} of {{total}} known',
    tools: 'Explore',
    anyStrokeOrder: 'In any stroke order',
    emptyShortlist: 'No names shortlisted yet',
    shortlistCount_one: '{{count}} name shortlisted',
    shortlistCount_other: '{{count}} names shortlisted',
  },
  'zh-Hans': {
    subtitle: '诵读、练习与探索',
    recite: {
      position: '第 {{lineNumber}} 句，共 {{total}} 句',
      start: '一句一句，读熟《百家姓》',
      resume: '继续诵读',
      markCount_other: '已圈点 {{count}} 句',
    },
    description: {
      academy: '测验与闪卡',
      handwriting: '写个字，查姓氏',
      stats: '从图表看姓氏',
      naming: '为姓氏配个好名字',
    },
    noCardsDue: '暂无待复习的闪卡',
    progressLabel: '学习进度，已认识 {{knownCount}} 个，共 {{total}} 个',
    tools: '探索',
    anyStrokeOrder: '不限笔顺',
    emptyShortlist: '还没有备选名字',
    shortlistCount_other: '{{count}} 个备选名字',
  },
  'zh-Hant': {
    subtitle: '誦讀、練習與探索',
    recite: {
      position: '第 {{lineNumber}} 句，共 {{total}} 句',
      start: '一句一句，讀熟《百家姓》',
      resume: '繼續誦讀',
      markCount_other: '已圈點 {{count}} 句',
    },
    description: {
      academy: '測驗與字卡',
      handwriting: '寫個字，查姓氏',
      stats: '從圖表看姓氏',
      naming: '為姓氏配個好名字',
    },
    noCardsDue: '目前沒有待複習的字卡',
    progressLabel: '學習進度，已認識 {{knownCount}} 個，共 {{total}} 個',
    tools: '探索',
    anyStrokeOrder: '不限筆順',
    emptyShortlist: '還沒有備選名字',
    shortlistCount_other: '{{count}} 個備選名字',
  },
});
