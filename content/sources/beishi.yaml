title:
  zh: 《北史》
  en: History of the Northern Dynasties
credit:
  zh: 唐·李延寿
  en: Li Yanshou, Tang dynasty
licence: publicDomain
