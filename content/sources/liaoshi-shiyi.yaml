title:
  zh: 《辽史拾遗》
  en: Liaoshi Shiyi (Gleanings for the History of Liao)
credit:
  zh: 清·厉鹗
  en: Li E, Qing dynasty
licence: publicDomain
