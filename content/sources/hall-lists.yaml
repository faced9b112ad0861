title:
  zh: 姓氏堂号汇编
  en: Published lists of hall names
credit:
  zh: 多种公开的堂号表
  en: Several published lists
licence: factsOnly
