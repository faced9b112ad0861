title:
  zh: 《左传》
  en: Zuo Zhuan (Commentary of Zuo)
credit:
  zh: 旧题左丘明
  en: Attributed to Zuo Qiuming
licence: publicDomain
