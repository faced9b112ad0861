title:
  zh: 《论语》
  en: Lunyu (Analects)
credit:
  zh: 孔子弟子及再传弟子
  en: The disciples of Confucius and their pupils
licence: publicDomain
