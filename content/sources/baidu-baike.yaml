title:
  zh: 百度百科
  en: Baidu Baike
credit:
  zh: 百度百科贡献者
  en: Baidu Baike contributors
licence: factsOnly
