title:
  zh: 《万姓统谱》
  en: Wanxing Tongpu (General Register of Ten Thousand Surnames)
credit:
  zh: 明·凌迪知
  en: Ling Dizhi, Ming dynasty
licence: publicDomain
