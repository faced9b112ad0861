title:
  zh: 《列仙传》
  en: Biographies of Immortals
credit:
  zh: 旧题西汉·刘向
  en: Attributed to Liu Xiang, Western Han dynasty
licence: publicDomain
