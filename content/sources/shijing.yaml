title:
  zh: 《诗经》
  en: Book of Songs
credit:
  zh: 周·佚名
  en: Anonymous, Zhou dynasty
licence: publicDomain
