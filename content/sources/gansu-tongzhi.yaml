title:
  zh: 《甘肃通志》
  en: Gansu Tongzhi (Gazetteer of Gansu)
credit:
  zh: 清·许容等
  en: Xu Rong and others, Qing dynasty
licence: publicDomain
