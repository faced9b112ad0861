title:
  zh: 《宋书》
  en: History of the Liu Song
credit:
  zh: 南朝梁·沈约
  en: Shen Yue, Liang dynasty
licence: publicDomain
