title:
  zh: 汉族姓氏抽样统计
  en: Sample survey of Han surnames
credit:
  zh: 较早的抽样数据，据公开引文
  en: An older sample, as publicly quoted
licence: factsOnly
