title:
  zh: 《汉书》
  en: Book of Han
credit:
  zh: 东汉·班固
  en: Ban Gu, Eastern Han dynasty
licence: publicDomain
