title:
  zh: 《唐诗三百首》
  en: Three Hundred Tang Poems
credit:
  zh: 清·孙洙编
  en: Compiled by Sun Zhu, Qing dynasty
licence: publicDomain
