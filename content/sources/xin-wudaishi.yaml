title:
  zh: 《新五代史》
  en: Xin Wudaishi (New History of the Five Dynasties)
credit:
  zh: 北宋·欧阳修
  en: Ouyang Xiu, Northern Song
licence: publicDomain
