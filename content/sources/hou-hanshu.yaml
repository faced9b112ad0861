title:
  zh: 《后汉书》
  en: Book of the Later Han
credit:
  zh: 南朝宋·范晔
  en: Fan Ye, Liu Song dynasty
licence: publicDomain
