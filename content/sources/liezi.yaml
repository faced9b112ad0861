title:
  zh: 《列子》
  en: Liezi
credit:
  zh: 旧题战国·列御寇
  en: Attributed to Lie Yukou, Warring States period
licence: publicDomain
