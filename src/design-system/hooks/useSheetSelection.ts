import { useCallback, useState } from 'react';

interface SheetSelection<Selection> {
  /** `null` until the sheet first opens. It is retained on close, for the closing animation. */
  selection: Selection | null;
  isOpen: boolean;
  openSheet: (selection: Selection) => void;
  closeSheet: () => void;
}

/** The state of a `Sheet` whose content depends on a selected value. `openSheet` is stable. */
export function useSheetSelection<Selection>(): SheetSelection<Selection> {
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback((nextSelection: Selection) => {
    setSelection(nextSelection);
    setIsOpen(true);
  }, []);

  return { selection, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
