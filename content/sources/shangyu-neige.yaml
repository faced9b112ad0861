title:
  zh: 《上谕内阁》
  en: Edicts of the Yongzheng Emperor to the Grand Secretariat
credit:
  zh: 清·允禄等编
  en: Compiled by Yunlu and others, Qing dynasty
licence: publicDomain
