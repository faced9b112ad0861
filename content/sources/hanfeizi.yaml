title:
  zh: 《韩非子》
  en: Han Feizi
credit:
  zh: 战国·韩非
  en: Han Fei, Warring States period
licence: publicDomain
