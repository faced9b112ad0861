import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSpeechEngine } from './SpeechContext';

/**
 * Returns the `ownerId` for the playback of this screen. Speech never plays without its controls, so
 * that playback pauses when another screen covers this one and stops when this one closes.
 */
export function usePlaybackOwner(): string {
  const engine = useSpeechEngine();
  const navigation = useNavigation();
  const ownerId = useRoute().key;

  useEffect(() => {
    const isOwner = (): boolean => engine.store.getState().item?.ownerId === ownerId;
    const unsubscribe = navigation.addListener('blur', () => {
      if (isOwner()) engine.pausePlayback();
    });
    return () => {
      unsubscribe();
      if (isOwner()) engine.stopPlayback();
    };
  }, [engine, navigation, ownerId]);

  return ownerId;
}
