title:
  zh: 《元和姓纂》
  en: Yuanhe Xingzuan (Register of Surnames of the Yuanhe Reign)
credit:
  zh: 唐·林宝
  en: Lin Bao, Tang dynasty
licence: publicDomain
