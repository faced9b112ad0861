title:
  zh: 《晋书》
  en: Book of Jin
credit:
  zh: 唐·房玄龄等
  en: Fang Xuanling and others, Tang dynasty
licence: publicDomain
