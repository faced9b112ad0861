title:
  zh: 《新安志》
  en: Gazetteer of Xin’an
credit:
  zh: 宋·罗愿
  en: Luo Yuan, Song dynasty
licence: publicDomain
