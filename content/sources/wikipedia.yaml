title:
  zh: 维基百科
  en: Wikipedia
credit:
  zh: 维基百科贡献者
  en: Wikipedia contributors
licence: ccBySa
