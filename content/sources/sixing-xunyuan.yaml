title:
  zh: 《刀衎俸多四姓寻源》
  en: Tracing the Surnames Dao, Kan, Feng and Duo
credit:
  zh: 李拂一
  en: Li Fuyi
licence: factsOnly
