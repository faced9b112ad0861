title:
  zh: 《韩诗外传》
  en: Hanshi Waizhuan (Han Ying’s Illustrations of the Songs)
credit:
  zh: 西汉·韩婴
  en: Han Ying, Western Han dynasty
licence: publicDomain
