import type { Dispatch } from 'react';

import type { StrokeGlyph } from '@/catalog/types';

import type { TracerAction, TracerState } from '../domain/tracerState';

export interface TracerProps {
  state: TracerState;
  dispatch: Dispatch<TracerAction>;
}

export interface PhaseProps extends TracerProps {
  character: string;
  glyph: StrokeGlyph;
}
