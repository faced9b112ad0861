title:
  zh: 《吕氏春秋》
  en: Annals of Lü Buwei
credit:
  zh: 战国·吕不韦等
  en: Lü Buwei and others, Warring States period
licence: publicDomain
