title:
  zh: 《列女传》
  en: Biographies of Exemplary Women
credit:
  zh: 西汉·刘向
  en: Liu Xiang, Western Han dynasty
licence: publicDomain
