title:
  zh: 《宋史》
  en: History of Song
credit:
  zh: 元·脱脱等
  en: Toqto’a and others, Yuan dynasty
licence: publicDomain
