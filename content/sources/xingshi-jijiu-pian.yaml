title:
  zh: 《姓氏急就篇》
  en: Xingshi Jijiu Pian (Primer of Surnames)
credit:
  zh: 宋·王应麟
  en: Wang Yinglin, Song dynasty
licence: publicDomain
