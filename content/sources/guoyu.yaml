title:
  zh: 《国语》
  en: Guoyu (Discourses of the States)
credit:
  zh: 旧题左丘明
  en: Attributed to Zuo Qiuming
licence: publicDomain
