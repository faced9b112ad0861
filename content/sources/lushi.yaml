title:
  zh: 《路史》
  en: Lushi (Grand History)
credit:
  zh: 宋·罗泌
  en: Luo Mi, Song dynasty
licence: publicDomain
