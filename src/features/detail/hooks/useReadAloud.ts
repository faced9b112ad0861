import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createDetailQuery } from '@/catalog/queries';
import { getSurname } from '@/catalog/surnames';
import type { SurnameDetail } from '@/catalog/types';
import { useServices } from '@/platform/ServicesContext';
import type { ScreenProps } from '@/routes/params';
import { useSpeechEngine } from '@/speech/SpeechContext';
import { usePlaybackOwner } from '@/speech/usePlaybackOwner';
import { useUserDataStore } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';
import { getSetting } from '@/user-data/userData';

import { findNeighbours } from '../domain/findNeighbours';
import {
  createEntryItem,
  createSelectionItem,
  getSpokenPosition,
  type TextSelection,
} from '../domain/playbackItems';

export interface ReadAloud {
  ownerId: string;
  speakEntry: (detail: SurnameDetail) => void;
  /** `detail` is `null` when it has not loaded, in which case only the summary is on screen. */
  speakSelection: (selection: TextSelection, detail: SurnameDetail | null) => void;
}

/** Playback does not render the caller again. Components read its state with `usePlayback`. */
export function useReadAloud({ route, navigation }: ScreenProps<'Detail'>): ReadAloud {
  const { surnameId, dimension } = route.params;
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  const { assets } = useServices();
  const queryClient = useQueryClient();
  const userDataStore = useUserDataStore();
  const engine = useSpeechEngine();
  const ownerId = usePlaybackOwner();

  // The page follows continuous play.
  useEffect(
    () =>
      engine.store.subscribe((state) => {
        const position = getSpokenPosition(state, ownerId);
        if (position && position.surnameId !== surnameId)
          navigation.setParams({ surnameId: position.surnameId });
      }),
    [engine, navigation, ownerId, surnameId],
  );

  // Playback ends when the user shows another surname.
  useEffect(() => {
    const position = getSpokenPosition(engine.store.getState(), ownerId);
    if (position && position.surnameId !== surnameId) engine.stopPlayback();
  }, [engine, ownerId, surnameId]);

  // It also ends when the reading mode changes, which may hide the text that is being read.
  useEffect(() => {
    if (getSpokenPosition(engine.store.getState(), ownerId)) engine.stopPlayback();
  }, [engine, ownerId, preferences.mode]);

  function loadNextDetail(currentId: number): Promise<SurnameDetail> | null {
    if (!getSetting(userDataStore.getState().data, 'continuousPlay')) return null;
    const { next } = findNeighbours(getSurname(currentId), dimension, preferences.script);
    return next ? queryClient.fetchQuery(createDetailQuery(assets, next.id)) : null;
  }

  const environment = { ownerId, i18n, preferences, loadNextDetail };
  return {
    ownerId,
    speakEntry: (detail) => engine.startPlayback(createEntryItem(environment, detail)),
    speakSelection: (selection, detail) =>
      engine.startPlayback(
        createSelectionItem(environment, detail ?? { id: surnameId, figures: [] }, selection),
      ),
  };
}
