title:
  zh: 《陈书》
  en: Book of Chen
credit:
  zh: 唐·姚思廉
  en: Yao Silian, Tang dynasty
licence: publicDomain
