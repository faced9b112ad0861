title:
  zh: 《楹联丛话》
  en: Yinglian Conghua (Collected Notes on Couplets)
credit:
  zh: 清·梁章钜等
  en: Liang Zhangju and others, Qing dynasty
licence: publicDomain
