title:
  zh: 《风俗通义》
  en: Fengsu Tongyi (Comprehensive Meaning of Customs)
credit:
  zh: 东汉·应劭
  en: Ying Shao, Eastern Han dynasty
licence: publicDomain
