title:
  zh: 《数书九章》
  en: Mathematical Treatise in Nine Sections
credit:
  zh: 宋·秦九韶
  en: Qin Jiushao, Song dynasty
licence: publicDomain
