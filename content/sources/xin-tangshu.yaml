title:
  zh: 《新唐书》
  en: New Book of Tang
credit:
  zh: 宋·欧阳修、宋祁等
  en: Ouyang Xiu, Song Qi and others, Song dynasty
licence: publicDomain
