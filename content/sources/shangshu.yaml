title:
  zh: 《尚书》
  en: Book of Documents
credit:
  zh: 先秦·佚名
  en: Anonymous, pre-Qin
licence: publicDomain
