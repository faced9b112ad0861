title:
  zh: 《名贤氏族言行类稿》
  en: Mingxian Shizu Yanxing Leigao (Words and Deeds of Worthies, by Clan)
credit:
  zh: 宋·章定
  en: Zhang Ding, Song dynasty
licence: publicDomain
