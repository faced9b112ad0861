import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/design-system/components/RowGroup';
import { NotePreview } from '@/user-data/components/NotePreview';
import { useUserData } from '@/user-data/hooks';
import { listSurnameNotes } from '@/user-data/notes';

export function NoteCard({ surnameId }: { surnameId: number }): ReactElement | null {
  const { t } = useTranslation('notes');
  const allNotes = useUserData((data) => data.notes);
  const notes = listSurnameNotes(allNotes, surnameId);

  if (notes.length === 0) return null;
  return (
    <RowGroup title={t('myNote', { count: notes.length })}>
      {notes.map((note) => (
        <NotePreview key={note.id} note={note} />
      ))}
    </RowGroup>
  );
}
