title:
  zh: 《梦溪笔谈》
  en: Dream Pool Essays
credit:
  zh: 宋·沈括
  en: Shen Kuo, Song dynasty
licence: publicDomain
