title:
  zh: 《古今图书集成·氏族典》
  en: Gujin Tushu Jicheng, Canon of Clans
credit:
  zh: 清·陈梦雷等
  en: Chen Menglei and others, Qing dynasty
licence: publicDomain
