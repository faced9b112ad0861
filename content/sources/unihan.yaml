title:
  zh: Unihan 汉字数据库
  en: Unihan Database
credit:
  zh: 统一码联盟
  en: Unicode Consortium
licence: unicode
