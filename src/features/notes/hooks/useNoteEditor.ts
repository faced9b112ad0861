import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import type { RootParamList } from '@/routes/params';
import { useDeleteWithUndo, useUserDataStore } from '@/user-data/hooks';

import { createNoteDraft, listDraftNoteIds, saveNoteDraft } from '../domain/noteDraft';

const AUTOSAVE_INTERVAL_MS = 500;

interface NoteEditor {
  text: string;
  isNewNote: boolean;
  changeText: (text: string) => void;
  deleteNote: () => void;
}

/**
 * Saves the text periodically, when the app state changes and on unmount. Blank text is never
 * saved: on unmount it deletes the note, with the undo toast.
 */
export function useNoteEditor(params: RootParamList['NoteEditor']): NoteEditor {
  const { t } = useTranslation('notes');
  const { createId } = useServices();
  const store = useUserDataStore();
  const deleteWithUndo = useDeleteWithUndo();
  const showToast = useShowToast();
  const [draft] = useState(() => createNoteDraft(store.getState().data, params, createId()));
  const [text, setText] = useState(draft.initialText);
  const savedTextRef = useRef(text);
  const isBlank = text.trim() === '';

  function saveText(): void {
    if (isBlank || text === savedTextRef.current) return;
    savedTextRef.current = text;
    void store.getState().updateData((data, now) => saveNoteDraft(data, draft, text, now));
  }

  function deleteNote(): void {
    // Saving first lets Undo restore the latest text.
    saveText();
    deleteWithUndo('note', (data) => ({ notes: listDraftNoteIds(data, draft) }));
  }

  const handleAutosave = useEffectEvent(saveText);
  const handleUnmount = useEffectEvent(() => {
    if (isBlank) deleteNote();
    else saveText();
    const noteCount = listDraftNoteIds(store.getState().data, draft).length;
    if (noteCount > 1) showToast({ message: t('savedInParts', { noteCount }) });
  });

  useEffect(() => {
    const intervalId = setInterval(() => handleAutosave(), AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => handleAutosave());
    return () => {
      clearInterval(intervalId);
      subscription.remove();
      handleUnmount();
    };
  }, []);

  return { text, isNewNote: draft.initialText === '', changeText: setText, deleteNote };
}
