title:
  zh: 《八旗满洲氏族通谱》
  en: Comprehensive Genealogy of the Manchu Clans of the Eight Banners
credit:
  zh: 清·弘昼等
  en: Hongzhou and others, Qing dynasty
licence: publicDomain
