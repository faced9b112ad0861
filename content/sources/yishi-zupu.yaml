title:
  zh: 《易氏族谱》
  en: Genealogy of the Yi Family
credit:
  zh: 易氏族人编修
  en: Compiled by members of the Yi family
licence: factsOnly
