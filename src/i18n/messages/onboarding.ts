import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    step: 'Step {{number}} of {{count}}',
    welcomeTitle: 'A garden of surnames',
    welcomeMessage:
      'Read, recite and study 967 Chinese family names. It all works offline, with no account.',
    language: 'Language',
    readingTitle: 'How would you like to read?',
    readingMessage: 'Every entry is in both languages. You can change this at any time.',
    scriptHint:
      'Not sure? Mainland China, Singapore and Malaysia use simplified characters. Taiwan, Hong Kong and old family records use traditional ones.',
    surnameTitle: 'What is your surname?',
    surnameMessage: 'Type it as your family spells it. It will be one tap away on Home.',
    later: 'Choose later',
  },
  'zh-Hans': {
    step: '第 {{number}} 步，共 {{count}} 步',
    welcomeTitle: '一座姓氏的园林',
    welcomeMessage: '阅读、诵读、学习 967 个中华姓氏。\n完全离线，无需账号。',
    language: '语言',
    readingTitle: '你想怎样阅读？',
    readingMessage: '每个条目都有中文和英文，\n随时可以更改。',
    scriptHint: '中国大陆、新加坡和马来西亚用简体；台湾、香港和旧家谱用繁体。',
    surnameTitle: '请问贵姓？',
    surnameMessage: '选好之后，在首页点一下就能打开。',
    later: '以后再选',
  },
  'zh-Hant': {
    step: '第 {{number}} 步，共 {{count}} 步',
    welcomeTitle: '一座姓氏的園林',
    welcomeMessage: '閱讀、誦讀、學習 967 個中華姓氏。\n完全離線，不需帳號。',
    language: '語言',
    readingTitle: '你想怎麼閱讀？',
    readingMessage: '每個條目都有中文和英文，\n隨時可以變更。',
    scriptHint: '中國大陸、新加坡和馬來西亞用簡體；臺灣、香港和舊家譜用繁體。',
    surnameTitle: '請問貴姓？',
    surnameMessage: '選好之後，在首頁點一下就能開啟。',
    later: '之後再選',
  },
});
