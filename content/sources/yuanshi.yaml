title:
  zh: 《元史》
  en: Yuanshi (History of Yuan)
credit:
  zh: 明·宋濂等
  en: Song Lian and others, Ming dynasty
licence: publicDomain
