import { defineMessages } from '../defineMessages';

export const browse = defineMessages({
  en: {
    dimensionLabel: 'Browse by',
    emptyTitle: 'No surnames here',
    emptyMessage: 'No surname falls in this group in the script you are reading.',
    emptyAction: 'Browse all groups',
    footnote: {
      classicOrder:
        'In the order of the Hundred Family Surnames, a rhyming primer of the early Song dynasty.',
      pinyin:
        'By the first letter of the reading as a surname, which can differ from the everyday reading.',
      strokes:
        'Strokes of the form on screen, counted by the mainland standard and summed for a compound.',
      element:
        'A character’s element is a naming convention, and schools differ. A compound takes that of its first character.',
      population: 'Ranks are those of 2013. {{names}} are counted with {{parentNames}}.',
      origin:
        'By the main traditional account. Many surnames have several origins, which their entries give.',
      compound: 'A compound surname is written with two characters.',
      collection:
        'The classic is the Hundred Family Surnames. Extended surnames are those it leaves out.',
    },
  },
  'zh-Hans': {
    dimensionLabel: '浏览方式',
    emptyTitle: '这里没有姓氏',
    emptyMessage: '按当前字形，没有姓氏属于这一组。',
    emptyAction: '浏览全部分组',
    footnote: {
      classicOrder: '《百家姓》是北宋初年的韵文蒙书。增补姓氏是它没有收录的姓。',
      pinyin: '按姓氏读音的首字母排列，姓氏读音有时与日常读音不同。',
      strokes: '按当前字形、依大陆标准计算，复姓取两字之和。',
      element: '汉字五行是起名的习惯说法，各家不一。复姓按第一个字归类。',
      population: '采用 2013 年的排名。{{names}}的人口分别计入{{parentNames}}。',
      origin: '按主要的传统说法归类。许多姓氏不止一个来源，详见各条目。',
      compound: '复姓由两个字组成。',
      collection: '原文指《百家姓》，增补姓氏是它没有收录的姓。',
    },
  },
  'zh-Hant': {
    dimensionLabel: '瀏覽方式',
    emptyTitle: '這裡沒有姓氏',
    emptyMessage: '依目前的字形，沒有姓氏屬於這一組。',
    emptyAction: '瀏覽全部分組',
    footnote: {
      classicOrder: '《百家姓》是北宋初年的韻文蒙書。增補姓氏是它沒有收錄的姓。',
      pinyin: '依姓氏讀音的首字母排列，姓氏讀音有時與日常讀音不同。',
      strokes: '依螢幕上的字形、以大陸標準計算筆畫，複姓取兩字之和。',
      element: '漢字五行是取名的習慣說法，各家不一。複姓依第一個字歸類。',
      population: '採用 2013 年的排名。{{names}}的人口分別計入{{parentNames}}。',
      origin: '依主要的傳統說法歸類。許多姓氏不只一個來源，詳見各條目。',
      compound: '複姓由兩個字組成。',
      collection: '原文指《百家姓》，增補姓氏是它沒有收錄的姓。',
    },
  },
});
