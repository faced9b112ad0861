title:
  zh: 《浅议中缅跨境民族阿昌族的“喇”姓氏与地名》
  en: On La in the Surnames and Place Names of the Achang
credit:
  zh: 曹先强
  en: Cao Xianqiang
licence: factsOnly
