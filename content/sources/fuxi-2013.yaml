title:
  zh: 2013年中国四百大姓
  en: The 400 most common surnames, 2013
credit:
  zh: 袁义达、中华伏羲文化研究会，据维基百科
  en: Yuan Yida and the Fuxi Institution, through Wikipedia
licence: ccBySa
