title:
  zh: 《唐才子传》
  en: Lives of the Tang Poets
credit:
  zh: 元·辛文房
  en: Xin Wenfang, Yuan dynasty
licence: publicDomain
