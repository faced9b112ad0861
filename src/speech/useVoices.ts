import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';
import type { Voice } from '@/platform/SpeechServices';
import { subscribeToForeground } from '@/platform/subscribeToForeground';

import { loadVoices } from './voices';

/** Returns the installed voices, or `undefined` while loading. Reloads on return from system settings. */
export function useVoices(): Voice[] | undefined {
  const services = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['voices'],
    queryFn: () => loadVoices(services),
    staleTime: 0,
  });

  useEffect(() => subscribeToForeground(() => void refetch()), [refetch]);

  return data;
}
