import { defineMessages } from '../defineMessages';

export const handwriting = defineMessages({
  en: {
    title: 'Handwriting',
    subtitle: 'Draw in any stroke order',
    canvas: 'Drawing area',
    undo: 'Undo',
    clear: 'Clear',
    unavailable: 'Handwriting unavailable',
    emptyTitle: 'Copy one character',
    emptyMessage:
      'Draw the lines as you see them, in any order. For a two-character surname, either character will find it.',
    notSurname: 'Not a surname',
    partOf: 'In a compound surname',
    footnote: 'The collection holds 967 surnames, and rarer ones exist.',
  },
  'zh-Hans': {
    title: '手写查找',
    subtitle: '笔顺不对也能认',
    canvas: '书写区',
    undo: '撤销',
    clear: '清除',
    unavailable: '暂时无法识别手写',
    emptyTitle: '在格子里写一个字',
    emptyMessage: '照着样子写即可，不必在意笔顺。查复姓时，写其中任何一个字都可以。',
    notSurname: '不是姓氏',
    partOf: '复姓用字',
    footnote: '本应用收录 967 个姓氏，此外还有更少见的姓。',
  },
  'zh-Hant': {
    title: '手寫查詢',
    subtitle: '筆順不對也能辨識',
    canvas: '書寫區',
    undo: '復原',
    clear: '清除',
    unavailable: '暫時無法辨識手寫',
    emptyTitle: '在格子裡寫一個字',
    emptyMessage: '照著樣子寫即可，不必在意筆順。查複姓時，寫其中任何一個字都可以。',
    notSurname: '不是姓氏',
    partOf: '複姓用字',
    footnote: '本 App 收錄 967 個姓氏，此外還有更少見的姓。',
  },
});
