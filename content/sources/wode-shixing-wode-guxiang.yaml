title:
  zh: 《我的氏姓，我的故乡》
  en: My Surname, My Homeland
credit:
  zh: 翦伯赞
  en: Jian Bozan
licence: factsOnly
