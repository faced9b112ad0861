import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import type { RootParamList } from '@/routes/params';
import { useDeleteWithUndo, useUserDataStore } from '@/user-data/hooks';

import { isDeletion } from '../domain/isDeletion';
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
  /** The text before the current sequence of deletions. */
  const textBeforeDeletionsRef = useRef(text);
  const isBlank = text.trim() === '';

  function changeText(nextText: string): void {
    if (!isDeletion(text, nextText) && nextText.trim() !== '')
      textBeforeDeletionsRef.current = nextText;
    setText(nextText);
  }

  function saveText(body: string): void {
    if (body.trim() === '' || body === savedTextRef.current) return;
    savedTextRef.current = body;
    void store.getState().updateData((data, now) => saveNoteDraft(data, draft, body, now));
  }

  function deleteNote(): void {
    // Undo restores the stored text, which is only a fragment after the user has backspaced over it.
    saveText(isBlank ? textBeforeDeletionsRef.current : text);
    deleteWithUndo('note', (data) => ({ notes: listDraftNoteIds(data, draft) }));
  }

  const handleAutosave = useEffectEvent(() => saveText(text));
  const handleUnmount = useEffectEvent(() => {
    if (isBlank) deleteNote();
    else saveText(text);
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

  return { text, isNewNote: draft.initialText === '', changeText, deleteNote };
}
