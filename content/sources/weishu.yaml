title:
  zh: 《魏书》
  en: Book of Wei
credit:
  zh: 北齐·魏收
  en: Wei Shou, Northern Qi dynasty
licence: publicDomain
