title:
  zh: 《清史稿》
  en: Qingshi Gao (Draft History of Qing)
credit:
  zh: 民国·赵尔巽等
  en: Zhao Erxun and others, Republican period
licence: publicDomain
