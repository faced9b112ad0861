import { defineMessages } from '../../defineMessages';

export const backupImport = defineMessages({
  en: {
    added: '{{count, number}} added',
    updated: '{{count, number}} updated',
    unchanged: 'Your data has not been changed.',
    retrySave: 'Save again',
    chooseAnother: 'Choose another file',
    listLimitTitle: 'All {{count}} lists were kept',
    listLimitMessage: 'You can create another list once you have fewer than {{limit}}.',
    saved: {
      title: 'Import complete',
      message: 'The backup is merged with your data.',
    },
    upToDate: {
      title: 'Already up to date',
      message: 'This device has everything in the backup, or a newer version of it.',
    },
    unsaved: {
      title: 'Imported, but not saved',
      message:
        'The phone could not store the imported data, so it will be gone when the app closes. Keep the backup file, free some space and save again.',
    },
    savingDisabled: {
      title: 'Imported, but not saved',
      message:
        'Your saved data could not be opened, so nothing is being saved. Keep the backup file and import it again after restarting the app.',
    },
    invalidLine: {
      title: 'Import failed at line {{lineNumber}}',
      message: '{{cause}} Correct the file in a text editor, or choose another copy.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message:
        'The end of the file is missing. Download or copy it again, then import the whole file.',
    },
    newerVersion: {
      title: 'This backup needs a newer Xingyuan',
      message: 'Update the app, then import the file again.',
    },
    notBackup: {
      title: 'This is not a Xingyuan backup',
      message: 'Choose a file made by Export backup. Its name starts with “xingyuan-backup”.',
    },
    empty: {
      title: 'This file is empty',
      message: 'Its download or copy may have failed. Get the file again, or export a new backup.',
    },
    utf16: {
      title: 'This backup was saved as UTF-16',
      message:
        'Open it in a text editor and save it with the encoding UTF-8, or choose the original file.',
    },
    richText: {
      title: 'This backup was saved as formatted text',
      message: 'Open it in a text editor and save it as plain text, or choose the original file.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'A backup can be up to {{megabytes}} MB. Check that you chose the right file.',
    },
    unreadable: {
      title: 'This file could not be read',
      message:
        'It may be damaged, or not saved as UTF-8 text. If it is in the cloud, download it first and try again.',
    },
    cause: {
      syntax: 'This line is damaged.',
      splitLine: 'This line ends too early. A mail app may have split it in two.',
      curlyQuotes: 'This line has curly quotation marks in place of straight ones.',
      encoding: 'This line has characters that were not saved as UTF-8.',
      unknownRecord: 'This line is not a record that Xingyuan knows.',
      invalidField: 'The value of “{{fieldPath}}” is missing or not allowed.',
      duplicate: 'This line repeats an earlier record.',
      recordCount: 'The number of records should be {{expectedCount}}, but is {{actualCount}}.',
      textBeforeHeader: 'There is other text before the start of the backup.',
      textAfterEnd: 'There is more text after the end of the backup.',
    },
  },
  'zh-Hans': {
    added: '新增 {{count, number}} 项',
    updated: '更新 {{count, number}} 项',
    unchanged: '你的数据没有任何改动。',
    retrySave: '重新保存',
    chooseAnother: '选择其他文件',
    listLimitTitle: '{{count}} 个列表已全部保留',
    listLimitMessage: '列表少于 {{limit}} 个时才能再新建。',
    saved: { title: '导入完成', message: '备份已与本机数据合并。' },
    upToDate: { title: '数据已是最新', message: '备份中的内容本机都有，或已有更新的版本。' },
    unsaved: {
      title: '已导入，但未能保存',
      message: '手机未能保存导入的数据，关闭应用后就会丢失。请保留备份文件，腾出空间后重新保存。',
    },
    savingDisabled: {
      title: '已导入，但未能保存',
      message: '原有数据未能打开，目前不会保存任何改动。请保留备份文件，重启应用后再导入一次。',
    },
    invalidLine: {
      title: '导入在第 {{lineNumber}} 行失败',
      message: '{{cause}}请用文本编辑器修正，或改选另一份备份。',
    },
    truncated: {
      title: '备份不完整',
      message: '文件缺少结尾，请重新下载后再导入。',
    },
    newerVersion: { title: '这份备份需要新版姓苑', message: '请更新应用，再重新导入。' },
    notBackup: {
      title: '这不是姓苑的备份',
      message: '请选择由“导出备份”生成的文件，文件名以 xingyuan-backup 开头。',
    },
    empty: {
      title: '文件是空的',
      message: '下载或复制可能没有完成。请重新获取文件，或再导出一份备份。',
    },
    utf16: {
      title: '备份被存成了 UTF-16',
      message: '请用文本编辑器以 UTF-8 编码另存，或改选原始文件。',
    },
    richText: {
      title: '备份被存成了带格式的文本',
      message: '请用文本编辑器另存为纯文本，或改选原始文件。',
    },
    tooLarge: { title: '文件太大', message: '备份最大为 {{megabytes}} MB，请确认是否选对了文件。' },
    unreadable: {
      title: '无法读取文件',
      message: '文件可能已损坏，或不是 UTF-8 文本。如果它在云端，请先下载再试。',
    },
    cause: {
      syntax: '这一行已损坏。',
      splitLine: '这一行不完整，可能被邮件应用拆成了两行。',
      curlyQuotes: '这一行的直引号被改成了弯引号。',
      encoding: '这一行含有未按 UTF-8 保存的字符。',
      unknownRecord: '这一行不是姓苑能识别的记录。',
      invalidField: '字段 {{fieldPath}} 的值缺失或无效。',
      duplicate: '这一行与前面的记录重复。',
      recordCount: '应有 {{expectedCount}} 条记录，实际有 {{actualCount}} 条。',
      textBeforeHeader: '备份的开头之前有多余的文字。',
      textAfterEnd: '备份的结尾之后还有多余的文字。',
    },
  },
  'zh-Hant': {
    added: '新增 {{count, number}} 項',
    updated: '更新 {{count, number}} 項',
    unchanged: '你的資料沒有任何變動。',
    retrySave: '重新儲存',
    chooseAnother: '選擇其他檔案',
    listLimitTitle: '{{count}} 個清單已全部保留',
    listLimitMessage: '清單少於 {{limit}} 個時才能再新增。',
    saved: { title: '匯入完成', message: '備份已與本機資料合併。' },
    upToDate: { title: '資料已是最新', message: '備份中的內容本機都有，或已有較新的版本。' },
    unsaved: {
      title: '已匯入，但未能儲存',
      message: '手機未能儲存匯入的資料，關閉 App 後就會遺失。請保留備份檔，釋出空間後重新儲存。',
    },
    savingDisabled: {
      title: '已匯入，但未能儲存',
      message: '原有資料未能開啟，目前不會儲存任何變更。請保留備份檔，重新啟動 App 後再匯入一次。',
    },
    invalidLine: {
      title: '匯入在第 {{lineNumber}} 行失敗',
      message: '{{cause}}請用文字編輯器修正，或改選另一份備份。',
    },
    truncated: {
      title: '備份不完整',
      message: '檔案缺少結尾，請重新下載後再匯入。',
    },
    newerVersion: { title: '這份備份需要新版姓苑', message: '請更新 App，再重新匯入。' },
    notBackup: {
      title: '這不是姓苑的備份',
      message: '請選擇由「匯出備份」產生的檔案，檔名以「xingyuan-backup」開頭。',
    },
    empty: {
      title: '檔案是空的',
      message: '下載或複製可能沒有完成。請重新取得檔案，或再匯出一份備份。',
    },
    utf16: {
      title: '備份被存成了 UTF-16',
      message: '請用文字編輯器以 UTF-8 編碼另存，或改選原始檔案。',
    },
    richText: {
      title: '備份被存成了含格式的文字',
      message: '請用文字編輯器另存為純文字，或改選原始檔案。',
    },
    tooLarge: { title: '檔案太大', message: '備份最大為 {{megabytes}} MB，請確認是否選對了檔案。' },
    unreadable: {
      title: '無法讀取檔案',
      message: '檔案可能已損毀，或不是 UTF-8 文字檔。如果它在雲端，請先下載再試。',
    },
    cause: {
      syntax: '這一行已損毀。',
      splitLine: '這一行不完整，可能被郵件 App 拆成了兩行。',
      curlyQuotes: '這一行的直引號被改成了彎引號。',
      encoding: '這一行含有未以 UTF-8 儲存的字元。',
      unknownRecord: '這一行不是姓苑能辨識的紀錄。',
      invalidField: '欄位 {{fieldPath}} 的值缺漏或無效。',
      duplicate: '這一行與前面的紀錄重複。',
      recordCount: '應有 {{expectedCount}} 筆紀錄，實際有 {{actualCount}} 筆。',
      textBeforeHeader: '備份的開頭之前有多餘的文字。',
      textAfterEnd: '備份的結尾之後還有多餘的文字。',
    },
  },
});
