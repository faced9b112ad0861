title:
  zh: 《潜夫论》
  en: Qianfu Lun (Comments of a Recluse)
credit:
  zh: 东汉·王符
  en: Wang Fu, Eastern Han dynasty
licence: publicDomain
