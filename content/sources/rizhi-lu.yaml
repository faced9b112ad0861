title:
  zh: 《日知录》
  en: Record of Daily Study
credit:
  zh: 清·顾炎武
  en: Gu Yanwu, Qing dynasty
licence: publicDomain
