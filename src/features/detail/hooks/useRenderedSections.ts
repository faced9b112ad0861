import { startTransition, useEffect, useState } from 'react';

import type { SurnameDetail } from '@/catalog/types';

import { listSections, type SectionName } from '../domain/sections';

interface RenderedSections {
  sections: SectionName[];
  isComplete: boolean;
}

/** Returns the first section of `detail`, and after its commit all sections in a transition. */
export function useRenderedSections(detail: SurnameDetail | null): RenderedSections {
  const [isComplete, setIsComplete] = useState(false);
  const allSections = detail ? listSections(detail) : [];

  useEffect(() => {
    if (detail) startTransition(() => setIsComplete(true));
  }, [detail]);

  return { sections: isComplete ? allSections : allSections.slice(0, 1), isComplete };
}
