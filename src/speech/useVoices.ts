import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/platform/ServicesContext';
import type { Voice } from '@/platform/SpeechServices';

import { loadVoices } from './voices';

/** Returns the installed voices, or `undefined` while loading. Reloads on return from system settings. */
export function useVoices(): Voice[] | undefined {
  const services = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['voices'],
    queryFn: () => loadVoices(services),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return data;
}
