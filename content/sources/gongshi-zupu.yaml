title:
  zh: 《巩氏族谱》
  en: Genealogy of the Gong Family
credit:
  zh: 四川巩氏族人编修
  en: Compiled by members of the Gong family of Sichuan
licence: factsOnly
