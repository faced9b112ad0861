title:
  zh: 《通志·氏族略》
  en: Tongzhi, Treatise on Clans
credit:
  zh: 宋·郑樵
  en: Zheng Qiao, Song dynasty
licence: publicDomain
