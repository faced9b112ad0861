title:
  zh: 《人日思归》
  en: Longing for Home on the Seventh Day
credit:
  zh: 隋·薛道衡
  en: Xue Daoheng, Sui dynasty
licence: publicDomain
