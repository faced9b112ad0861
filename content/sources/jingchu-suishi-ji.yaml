title:
  zh: 《荆楚岁时记》
  en: Jingchu Suishi Ji (Seasonal Customs of Jing and Chu)
credit:
  zh: 南朝梁·宗懔
  en: Zong Lin, Liang dynasty
licence: publicDomain
