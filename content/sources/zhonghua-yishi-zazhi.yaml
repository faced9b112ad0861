title:
  zh: 《中华医史杂志》
  en: Chinese Journal of Medical History
credit:
  zh: 中华医学会
  en: Chinese Medical Association
licence: factsOnly
