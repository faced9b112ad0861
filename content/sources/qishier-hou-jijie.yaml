title:
  zh: 《月令七十二候集解》
  en: Yueling Qishier Hou Jijie (Collected Notes on the Seventy-Two Pentads)
credit:
  zh: 旧题元·吴澄
  en: Attributed to Wu Cheng, Yuan dynasty
licence: publicDomain
