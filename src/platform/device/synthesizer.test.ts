import * as Speech from 'expo-speech';

import { synthesizer } from './synthesizer';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
}));

async function listVoice(identifier, name = identifier) {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier, name, language: 'zh-CN', quality: 'Default' },
  ]);
  return (await synthesizer.listVoices())[0];
}

test('an utterance names its voice, a bare language subtag and even the default rate', () => {
  const voice = { id: 'cmn-cn-x-ccc-local', languageTag: 'zh-CN' };

  synthesizer.enqueueUtterance({ text: '赵', voice, rate: 1 }, {});

  expect(Speech.speak).toHaveBeenCalledWith('赵', { voice: voice.id, language: 'zh', rate: 1 });
});

test('a voice that needs the network is not listed', async () => {
  expect(await listVoice('cmn-cn-x-ccc-network')).toBeUndefined();
});

test('an Android voice has no display name', async () => {
  expect((await listVoice('cmn-cn-x-ccc-local')).name).toBeNull();
});

test.each([
  ['com.apple.speech.synthesis.voice.Bubbles', 'low'],
  ['com.apple.eloquence.zh-CN.Grandpa', 'low'],
  ['com.apple.voice.compact.zh-CN.Tingting', 'normal'],
  ['com.apple.voice.premium.zh-CN.Lili', 'enhanced'],
])('the quality of %s is %s', async (identifier, expectedQuality) => {
  expect((await listVoice(identifier, 'Name')).quality).toBe(expectedQuality);
});
