title:
  zh: 《过庭录》
  en: Guoting Lu
credit:
  zh: 宋·范公偁
  en: Fan Gongcheng, Song dynasty
licence: publicDomain
