title:
  zh: 《岛夷志略》
  en: Daoyi Zhilüe (Brief Account of the Island Peoples)
credit:
  zh: 元·汪大渊
  en: Wang Dayuan, Yuan dynasty
licence: publicDomain
