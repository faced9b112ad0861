title:
  zh: 《南国早报》
  en: Nanguo Morning Post
credit:
  zh: 南国早报社
  en: Nanguo Morning Post
licence: factsOnly
