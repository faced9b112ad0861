title:
  zh: 《隋书》
  en: Suishu (Book of Sui)
credit:
  zh: 唐·魏徵等
  en: Wei Zheng and others, Tang dynasty
licence: publicDomain
