import path from 'node:path';

import type { Config } from 'tailwindcss';

import { COLOR_NAMES } from './src/design-system/tokens/colors';
import { RADII, READING_COLUMN_WIDTH, TOUCH_TARGET_SIZE } from './src/design-system/tokens/layout';

const config: Config = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES module typings.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--color-${name})`])),
    },
    borderRadius: Object.fromEntries(
      Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
    ),
    extend: {
      spacing: { touch: `${TOUCH_TARGET_SIZE}px` },
      maxWidth: { reading: `${READING_COLUMN_WIDTH}px` },
    },
  },
};

export default config;
