title:
  zh: 《高士传》
  en: Lives of High-Minded Men
credit:
  zh: 西晋·皇甫谧
  en: Huangfu Mi, Western Jin dynasty
licence: publicDomain
