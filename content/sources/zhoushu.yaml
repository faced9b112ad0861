title:
  zh: 《周书》
  en: Book of Zhou
credit:
  zh: 唐·令狐德棻等
  en: Linghu Defen and others, Tang dynasty
licence: publicDomain
