title:
  zh: 《战国策》
  en: Zhanguo Ce (Strategies of the Warring States)
credit:
  zh: 西汉·刘向编
  en: Compiled by Liu Xiang, Western Han dynasty
licence: publicDomain
