title:
  zh: 《旧唐书》
  en: Old Book of Tang
credit:
  zh: 后晋·刘昫等
  en: Liu Xu and others, Later Jin dynasty
licence: publicDomain
