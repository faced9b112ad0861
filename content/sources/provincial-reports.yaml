title:
  zh: 各地姓氏统计
  en: Provincial surname statistics
credit:
  zh: 官方报告与报刊，据转引
  en: Official reports and newspapers, at second hand
licence: factsOnly
