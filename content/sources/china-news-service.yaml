title:
  zh: 《中国旅游日为何是5月19日？》
  en: Why Is China Tourism Day on 19 May?
credit:
  zh: 张斌，中国新闻社
  en: Zhang Bin, China News Service
licence: factsOnly
