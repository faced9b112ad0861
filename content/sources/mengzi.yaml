title:
  zh: 《孟子》
  en: Mencius
credit:
  zh: 战国·孟子及其弟子
  en: Mencius and his disciples, Warring States period
licence: publicDomain
