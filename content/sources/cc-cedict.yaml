title:
  zh: CC-CEDICT 汉英词典
  en: CC-CEDICT
credit:
  zh: MDBG 及各位贡献者
  en: MDBG and contributors
licence: ccBySa
