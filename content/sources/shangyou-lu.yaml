title:
  zh: 《尚友录》
  en: Shangyou Lu (a biographical dictionary)
credit:
  zh: 明·廖用贤
  en: Liao Yongxian, Ming dynasty
licence: publicDomain
