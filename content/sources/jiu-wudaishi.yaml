title:
  zh: 《旧五代史》
  en: Old History of the Five Dynasties
credit:
  zh: 宋·薛居正等
  en: Xue Juzheng and others, Song dynasty
licence: publicDomain
