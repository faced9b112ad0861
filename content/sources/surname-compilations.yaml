title:
  zh: 现代姓氏资料汇编
  en: Modern surname compilations
credit:
  zh: 公开流传，未署作者
  en: In public circulation, unattributed
licence: factsOnly
