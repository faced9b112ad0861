title:
  zh: 《史记》
  en: Shiji (Records of the Grand Historian)
credit:
  zh: 西汉·司马迁
  en: Sima Qian, Western Han dynasty
licence: publicDomain
