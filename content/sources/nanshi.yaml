title:
  zh: 《南史》
  en: History of the Southern Dynasties
credit:
  zh: 唐·李延寿
  en: Li Yanshou, Tang dynasty
licence: publicDomain
