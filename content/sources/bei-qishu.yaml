title:
  zh: 《北齐书》
  en: Bei Qishu (Book of Northern Qi)
credit:
  zh: 唐·李百药
  en: Li Baiyao, Tang dynasty
licence: publicDomain
