title:
  zh: 《全宋词》
  en: Complete Song Lyrics
credit:
  zh: 宋代诸家，唐圭璋编
  en: Poets of the Song dynasty, compiled by Tang Guizhang
licence: publicDomain
