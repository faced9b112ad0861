title:
  zh: 《广韵》
  en: Guangyun (a rhyme dictionary)
credit:
  zh: 宋·陈彭年等
  en: Chen Pengnian and others, Song dynasty
licence: publicDomain
