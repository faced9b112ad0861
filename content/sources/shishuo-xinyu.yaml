title:
  zh: 《世说新语》
  en: Shishuo Xinyu (A New Account of the Tales of the World)
credit:
  zh: 南朝宋·刘义庆
  en: Liu Yiqing, Liu Song dynasty
licence: publicDomain
