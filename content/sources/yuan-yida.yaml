title:
  zh: 袁义达姓氏分布研究
  en: Surveys of surname distribution
credit:
  zh: 袁义达，据公开引文
  en: Yuan Yida, as publicly quoted
licence: factsOnly
