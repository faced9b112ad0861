title:
  zh: 《氏族大全》
  en: Shizu Daquan (Compendium of Clans)
credit:
  zh: 元·佚名
  en: Anonymous, Yuan dynasty
licence: publicDomain
