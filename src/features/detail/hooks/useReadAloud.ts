import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createDetailQuery, useDetail } from '@/catalog/queries';
import { getSurname } from '@/catalog/surnames';
import type { SurnameDetail } from '@/catalog/types';
import { useServices } from '@/platform/ServicesContext';
import type { ScreenProps } from '@/routes/params';
import { usePlayback, useSpeechEngine } from '@/speech/SpeechContext';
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
  /** False until the detail has loaded. */
  isReady: boolean;
  /** True while this screen's playback is playing or paused. */
  isActive: boolean;
  togglePlayback: () => void;
  speakSelection: (selection: TextSelection) => void;
}

export function useReadAloud({ route, navigation }: ScreenProps<'Detail'>): ReadAloud {
  const { surnameId, dimension } = route.params;
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  const { assets } = useServices();
  const queryClient = useQueryClient();
  const userDataStore = useUserDataStore();
  const engine = useSpeechEngine();
  const ownerId = usePlaybackOwner();
  const detail = useDetail(surnameId).data;
  const spokenSurnameId = usePlayback((state) => getSpokenPosition(state, ownerId)?.surnameId);
  const isActive = spokenSurnameId !== undefined;

  // The page follows continuous play.
  useEffect(() => {
    if (spokenSurnameId !== undefined) navigation.setParams({ surnameId: spokenSurnameId });
  }, [navigation, spokenSurnameId]);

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
    isReady: detail !== undefined,
    isActive,
    togglePlayback: () => {
      if (isActive) engine.stopPlayback();
      else if (detail) engine.startPlayback(createEntryItem(environment, detail));
    },
    speakSelection: (selection) => {
      if (detail) engine.startPlayback(createSelectionItem(environment, detail, selection));
    },
  };
}
