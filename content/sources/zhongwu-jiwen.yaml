title:
  zh: 《中吴纪闻》
  en: Things Heard in Suzhou
credit:
  zh: 宋·龚明之
  en: Gong Mingzhi, Song dynasty
licence: publicDomain
