title:
  zh: 《古今姓氏书辩证》
  en: Gujin Xingshi Shu Bianzheng (Critical Study of Surname Books)
credit:
  zh: 宋·邓名世
  en: Deng Mingshi, Song dynasty
licence: publicDomain
