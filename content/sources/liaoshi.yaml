title:
  zh: 《辽史》
  en: History of Liao
credit:
  zh: 元·脱脱等
  en: Toqto’a and others, Yuan dynasty
licence: publicDomain
