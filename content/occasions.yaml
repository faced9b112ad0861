# The curated daily picks. Where two fall on one date, the earlier item in this file applies.
- date: { lunarMonth: 5, lunarDay: 5 }
  name: { zh: 端午, en: Dragon Boat Festival }
  surname: 屈
  trivia:
    zh: 相传屈原在五月初五投汨罗江，人们划船去救，后来成了竞渡的风俗。
    en: Tradition holds that the poet Qu Yuan drowned himself on this day, and that the boat races recall the attempt to save him.
  sources: [shiji]
