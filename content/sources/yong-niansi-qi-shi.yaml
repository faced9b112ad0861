title:
  zh: 《咏廿四气诗》
  en: Poems on the Twenty-Four Solar Terms
credit:
  zh: 旧题唐·元稹
  en: Attributed to Yuan Zhen, Tang dynasty
licence: publicDomain
