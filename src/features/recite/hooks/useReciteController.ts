import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LockScreenMetadata } from '@/platform/SpeechServices';
import type { RootParamList } from '@/routes/params';
import { useSpeechEngine } from '@/speech/SpeechContext';
import { usePlaybackOwner } from '@/speech/usePlaybackOwner';
import { useSetSetting, useUserDataStore } from '@/user-data/hooks';
import { resolveReadingPreferences, useReadingPreferences } from '@/user-data/readingPreferences';
import { lineNumberSchema } from '@/user-data/settings';
import { getSetting } from '@/user-data/userData';

import { createReciteController, type ReciteController } from '../createReciteController';
import { formatLineMetadata } from '../domain/formatLineMetadata';

function parseLineParam(params: RootParamList['Recite']): number | undefined {
  return lineNumberSchema.safeParse(params?.line).data;
}

/** Creates the screen's controller, which follows the `line` parameter and saves its position. */
export function useReciteController(params: RootParamList['Recite']): ReciteController {
  const { i18n } = useTranslation();
  const { uiLanguage } = useReadingPreferences();
  const engine = useSpeechEngine();
  const ownerId = usePlaybackOwner();
  const userDataStore = useUserDataStore();
  const saveSetting = useSetSetting();

  function formatMetadata(lineNumber: number): LockScreenMetadata {
    const preferences = resolveReadingPreferences(userDataStore.getState().data, uiLanguage);
    return formatLineMetadata(i18n, lineNumber, preferences);
  }

  const [controller] = useState(() =>
    createReciteController(
      { engine, ownerId, formatMetadata },
      parseLineParam(params) ?? getSetting(userDataStore.getState().data, 'reciteLine'),
    ),
  );

  useEffect(() => {
    function savePosition({ lineNumber }: { lineNumber: number }): void {
      if (lineNumber !== getSetting(userDataStore.getState().data, 'reciteLine'))
        saveSetting('reciteLine', lineNumber);
    }

    savePosition(controller.store.getState());
    return controller.store.subscribe(savePosition);
  }, [controller, saveSetting, userDataStore]);

  // Each navigation creates a new params object, so a repeated link to the same line also applies.
  useEffect(() => {
    const lineNumber = parseLineParam(params);
    if (lineNumber !== undefined && lineNumber !== controller.store.getState().lineNumber)
      controller.seekToLine(lineNumber);
  }, [controller, params]);

  return controller;
}
