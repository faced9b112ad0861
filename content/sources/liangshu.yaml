title:
  zh: 《梁书》
  en: Liangshu (Book of Liang)
credit:
  zh: 唐·姚思廉
  en: Yao Silian, Tang dynasty
licence: publicDomain
