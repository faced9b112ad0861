import type { ReactElement } from 'react';

import type { LocalizedText } from '../types';
import { BilingualText } from './BilingualText';

const SAMPLE_TEXT: LocalizedText = {
  hans: '赵钱孙李，周吴郑王。《百家姓》就从这八个姓开始。',
  hant: '趙錢孫李，周吳鄭王。《百家姓》就從這八個姓開始。',
  en: 'Zhao, Qian, Sun, Li; Zhou, Wu, Zheng, Wang. So begins the Hundred Family Surnames.',
};

/** Previews the script, reading mode and text size. */
export function ReadingSample(): ReactElement {
  return <BilingualText text={SAMPLE_TEXT} />;
}
