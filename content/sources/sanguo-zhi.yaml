title:
  zh: 《三国志》
  en: Records of the Three Kingdoms
credit:
  zh: 西晋·陈寿
  en: Chen Shou, Western Jin dynasty
licence: publicDomain
