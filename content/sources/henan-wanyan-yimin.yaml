title:
  zh: 《河南省完颜姓女真遗民探析》
  en: A Study of the Wanyan Descendants of the Jurchen in Henan
credit:
  zh: 任崇岳
  en: Ren Chongyue
licence: factsOnly
