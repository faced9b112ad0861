import classicLineData from '@generated/classicLines.json';

import type { ClassicLine } from './types';

export const CLASSIC_LINES: readonly ClassicLine[] = classicLineData;
