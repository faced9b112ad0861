title:
  zh: 《南齐书》
  en: Book of Southern Qi
credit:
  zh: 南朝梁·萧子显
  en: Xiao Zixian, Liang dynasty
licence: publicDomain
