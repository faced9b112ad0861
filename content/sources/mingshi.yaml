title:
  zh: 《明史》
  en: History of Ming
credit:
  zh: 清·张廷玉等
  en: Zhang Tingyu and others, Qing dynasty
licence: publicDomain
