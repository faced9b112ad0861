title:
  zh: 《清诗别裁集》
  en: Qingshi Biecai Ji (Selected Poems of the Qing)
credit:
  zh: 清·沈德潜
  en: Shen Deqian, Qing dynasty
licence: publicDomain
