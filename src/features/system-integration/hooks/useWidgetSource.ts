import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/platform/ServicesContext';
import { useToday } from '@/platform/useToday';
import type { WidgetSource } from '@/platform/widgetTypes';
import { useUserData } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { createWidgetSource } from '../createWidgetSource';
import { selectWidgetState } from '../domain/widgetState';

/** Returns a source whose identity changes when the content of a widget can have changed. */
export function useWidgetSource(): WidgetSource {
  const { assets } = useServices();
  const { i18n } = useTranslation();
  const queryClient = useQueryClient();
  const preferences = useReadingPreferences();
  const state = useUserData(useShallow(selectWidgetState));
  const today = useToday();
  return useMemo(
    () => createWidgetSource({ ...state, assets, i18n, preferences, queryClient, today }),
    [state, assets, i18n, preferences, queryClient, today],
  );
}
