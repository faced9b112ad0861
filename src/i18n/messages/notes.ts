import { defineMessages } from '../defineMessages';

export const notes = defineMessages({
  en: {
    note: 'Note',
    myNote_one: 'My note',
    myNote_other: 'My notes',
    editNote: 'Edit note',
    deleteNote: 'Delete note',
    placeholder: 'A family story, a hall name, a reminder…',
    autosaveHint: 'Saved as you type',
    overLimit:
      'A note holds {{max}} characters. Shorten this one, or the rest will continue in a new note.',
    savedInParts: 'Saved as {{noteCount}} notes, with nothing left out',
    emptyTitle: 'Write down what you know',
    emptyMessage: 'Open any surname and tap Note to keep a family story or a way to remember it.',
  },
  'zh-Hans': {
    note: '笔记',
    myNote_other: '我的笔记',
    editNote: '编辑笔记',
    deleteNote: '删除笔记',
    placeholder: '家里的故事、堂号、记忆窍门……',
    autosaveHint: '边写边自动保存',
    overLimit: '每条笔记最多 {{max}} 字。请删减一些，否则超出的部分会另存为新笔记。',
    savedInParts: '已分成 {{noteCount}} 条笔记完整保存',
    emptyTitle: '把你知道的记下来',
    emptyMessage: '打开任一姓氏，点“笔记”，\n记下家里的故事或记住它的窍门。',
  },
  'zh-Hant': {
    note: '筆記',
    myNote_other: '我的筆記',
    editNote: '編輯筆記',
    deleteNote: '刪除筆記',
    placeholder: '家裡的故事、堂號、記憶訣竅……',
    autosaveHint: '邊寫邊自動儲存',
    overLimit: '每則筆記最多 {{max}} 字。請刪減一些，否則超出的部分會另存為新筆記。',
    savedInParts: '已分成 {{noteCount}} 則筆記完整儲存',
    emptyTitle: '把你知道的記下來',
    emptyMessage: '開啟任一姓氏，點「筆記」，\n記下家裡的故事或記住它的訣竅。',
  },
});
