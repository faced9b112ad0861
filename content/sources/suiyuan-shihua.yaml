title:
  zh: 《随园诗话》
  en: Suiyuan Shihua (Remarks on Poetry from the Sui Garden)
credit:
  zh: 清·袁枚
  en: Yuan Mei, Qing dynasty
licence: publicDomain
