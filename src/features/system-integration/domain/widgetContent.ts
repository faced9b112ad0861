import type { i18n as I18n } from 'i18next';

import { selectDailyPick } from '@/catalog/dailyPick';
import { getLocalizedText } from '@/catalog/localizedText';
import { getSurname } from '@/catalog/surnames';
import {
  formatCollection,
  formatRank,
  getCharacters,
  getNameReading,
  getTitle,
  getUniqueName,
} from '@/catalog/surnameText';
import type { LocalizedText, Surname } from '@/catalog/types';
import type { LocalDate } from '@/platform/localDate';
import type { WidgetContent, WidgetName } from '@/platform/widgetTypes';
import { createLink, createSurnameLink } from '@/routes/paths';
import type { ReadingPreferences } from '@/user-data/readingPreferences';
import { SURNAME_COUNT } from '@/user-data/settings';
import { getCurrentStreakCount } from '@/user-data/streak';

import { getWidgetTokens, resolveWidgetColors } from './widgetColors';
import type { WidgetState } from './widgetState';

const LOGO_CHARACTER = '姓';

export interface WidgetContext extends WidgetState {
  i18n: I18n;
  preferences: ReadingPreferences;
  /** Resolves to `null` when the detail cannot be read. */
  loadTrivia: (surnameId: number) => Promise<LocalizedText | null>;
}

type WidgetText = Omit<WidgetContent, 'title' | 'script' | 'colors' | 'accessibilityLabel'>;
type TextLoader = (context: WidgetContext, date: LocalDate) => WidgetText | Promise<WidgetText>;

function localizeText({ preferences }: WidgetContext, text: LocalizedText): string {
  return getLocalizedText(text, preferences.primaryLanguage, preferences.script);
}

function formatTrivia(
  context: WidgetContext,
  surname: Surname,
  trivia: LocalizedText | null,
): string {
  return trivia ? localizeText(context, trivia) : formatCollection(context.i18n, surname);
}

function describeSurname(
  { preferences }: WidgetContext,
  surname: Surname,
): Omit<WidgetText, 'caption' | 'body'> {
  const characters = getCharacters(surname, preferences.script);
  return {
    url: createSurnameLink(surname.id),
    characters,
    badge: characters,
    headline: getNameReading(surname, preferences) ?? getUniqueName(surname, preferences.script),
    summary: getTitle(surname, preferences),
  };
}

function createPromptText(path: string, headline: string, body: string): WidgetText {
  return {
    url: createLink(path),
    characters: LOGO_CHARACTER,
    badge: LOGO_CHARACTER,
    headline,
    summary: headline,
    caption: '',
    body,
  };
}

const TEXT_LOADERS: Record<WidgetName, TextLoader> = {
  DailyWidget: (context, date) => {
    const { surname, occasion, solarTerm } = selectDailyPick(date);
    return {
      ...describeSurname(context, surname),
      caption: localizeText(context, (occasion ?? solarTerm).name),
      body: localizeText(context, solarTerm.note),
    };
  },
  MineWidget: async (context) => {
    const { i18n, mySurnameId, preferences, loadTrivia } = context;
    if (mySurnameId === null) {
      return createPromptText(
        'picker/mySurname',
        i18n.t('home:chooseMySurname'),
        i18n.t('widgets:chooseSurnameHint'),
      );
    }
    const surname = getSurname(mySurnameId);
    return {
      ...describeSurname(context, surname),
      caption: formatRank(i18n, surname, preferences.script),
      body: formatTrivia(context, surname, await loadTrivia(surname.id)),
    };
  },
  TriviaWidget: async (context, date) => {
    const { surname, occasion } = selectDailyPick(date);
    const trivia = occasion?.trivia ?? (await context.loadTrivia(surname.id));
    return {
      ...describeSurname(context, surname),
      characters: '',
      headline: getTitle(surname, context.preferences),
      caption: '',
      body: formatTrivia(context, surname, trivia),
    };
  },
  ProgressWidget: ({ i18n: { t }, knownCount, streak }, date) => ({
    url: createLink('progress'),
    characters: '',
    badge: String(knownCount),
    headline: String(knownCount),
    summary: t('widgets:knownSummary', { knownCount, total: SURNAME_COUNT }),
    caption: t('home:streak', { count: getCurrentStreakCount(streak, date) }),
    body: t('widgets:knownTotal', { total: SURNAME_COUNT }),
    progress: knownCount / SURNAME_COUNT,
  }),
};

function createContent(
  { i18n, preferences, accent }: WidgetContext,
  name: WidgetName,
  text: WidgetText,
): WidgetContent {
  const title = i18n.t(`widgets:${name}.title`);
  const spokenParts = [title, text.characters, text.headline, text.body, text.caption];
  return {
    ...text,
    title,
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
    script: preferences.script,
    colors: resolveWidgetColors(getWidgetTokens(name), accent),
  };
}

export async function loadWidgetContent(
  context: WidgetContext,
  name: WidgetName,
  date: LocalDate,
): Promise<WidgetContent> {
  return createContent(context, name, await TEXT_LOADERS[name](context, date));
}

/** Returns the content that follows the last daily pick of a timeline. */
export function createExpiredContent(context: WidgetContext, name: WidgetName): WidgetContent {
  const { t } = context.i18n;
  const text = createPromptText('daily', t('widgets:expiredHeadline'), t('widgets:expiredHint'));
  return createContent(context, name, text);
}
