title:
  zh: 《全唐诗》
  en: Complete Tang Poems
credit:
  zh: 清·彭定求等编
  en: Compiled by Peng Dingqiu and others, Qing dynasty
licence: publicDomain
