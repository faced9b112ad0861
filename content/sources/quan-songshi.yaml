title:
  zh: 《全宋诗》
  en: Complete Song Poems
credit:
  zh: 宋代诸家，北京大学古文献研究所编
  en: Poets of the Song dynasty, compiled at Peking University
licence: publicDomain
