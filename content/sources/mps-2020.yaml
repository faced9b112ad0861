title:
  zh: 《二〇二〇年全国姓名报告》
  en: National Name Report, 2020
credit:
  zh: 公安部
  en: Ministry of Public Security
licence: factsOnly
