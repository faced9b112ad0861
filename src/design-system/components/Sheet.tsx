import { useState, type ReactElement } from 'react';

import { SheetModal, type SheetModalProps } from './SheetModal';

export type SheetVisibilityProps = Pick<SheetModalProps, 'isOpen' | 'onClose'>;

/** A bottom sheet. It mounts when it first opens, and then stays for its closing animation. */
export function Sheet(props: SheetModalProps): ReactElement | null {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  return hasOpened ? <SheetModal {...props} /> : null;
}
