title:
  zh: 《新五代史》
  en: Xin Wudaishi (New History of the Five Dynasties)
credit:
  zh: 宋·欧阳修
  en: Ouyang Xiu, Song dynasty
licence: publicDomain
