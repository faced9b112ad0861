title:
  zh: 《西游记》
  en: Journey to the West
credit:
  zh: 明·吴承恩
  en: Wu Cheng’en, Ming dynasty
licence: publicDomain
