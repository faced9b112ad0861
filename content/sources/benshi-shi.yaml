title:
  zh: 《本事诗》
  en: Benshi Shi (Stories of Poems)
credit:
  zh: 唐·孟棨
  en: Meng Qi, Tang dynasty
licence: publicDomain
