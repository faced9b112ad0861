title:
  zh: 《郑州日报》
  en: Zhengzhou Daily
credit:
  zh: 郑州日报社
  en: Zhengzhou Daily
licence: factsOnly
