title:
  zh: 《十国春秋》
  en: Annals of the Ten Kingdoms
credit:
  zh: 清·吴任臣
  en: Wu Renchen, Qing dynasty
licence: publicDomain
