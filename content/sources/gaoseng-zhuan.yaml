title:
  zh: 《高僧传》
  en: Biographies of Eminent Monks
credit:
  zh: 南朝梁·慧皎
  en: Huijiao, Liang dynasty
licence: publicDomain
