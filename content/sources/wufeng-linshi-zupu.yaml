title:
  zh: 《台湾雾峰林氏族谱》
  en: Genealogy of the Lin Family of Wufeng, Taiwan
credit:
  zh: 雾峰林氏
  en: The Lin family of Wufeng
licence: factsOnly
