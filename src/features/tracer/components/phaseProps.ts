import type { Dispatch } from 'react';

import type { StrokeGlyph } from '@/catalog/types';

import type { TracerAction, TracerState } from '../domain/tracerState';

export interface PhaseProps {
  character: string;
  glyph: StrokeGlyph;
  state: TracerState;
  dispatch: Dispatch<TracerAction>;
}
