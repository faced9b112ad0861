title:
  zh: 《金史》
  en: Jinshi (History of Jin)
credit:
  zh: 元·脱脱等
  en: Toqto’a and others, Yuan dynasty
licence: publicDomain
