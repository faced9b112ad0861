title:
  zh: 《千家诗》
  en: Poems of a Thousand Masters
credit:
  zh: 旧题宋·谢枋得、清·王相选编
  en: Selection attributed to Xie Fangde, Song dynasty, and Wang Xiang, Qing dynasty
licence: publicDomain
