title:
  zh: 《荀子》
  en: Xunzi
credit:
  zh: 战国·荀况
  en: Xun Kuang, Warring States period
licence: publicDomain
