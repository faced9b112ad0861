title:
  zh: 《三字经》
  en: Three Character Classic
credit:
  zh: 旧题宋·王应麟
  en: Attributed to Wang Yinglin, Song dynasty
licence: publicDomain
