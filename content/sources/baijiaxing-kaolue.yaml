title:
  zh: 《百家姓考略》
  en: Baijiaxing Kaolüe (Brief Study of the Hundred Surnames)
credit:
  zh: 清·王相
  en: Wang Xiang, Qing dynasty
licence: publicDomain
