import type { i18n as I18n } from 'i18next';

import { getLocalizedText } from '@/catalog/localizedText';
import { getSurname } from '@/catalog/surnames';
import { getTitle } from '@/catalog/surnameText';
import type { SurnameDetail } from '@/catalog/types';
import type { Script } from '@/i18n/languages';
import { createSpeechSteps } from '@/speech/createSpeechSteps';
import { createHomophoneSubstituter } from '@/speech/homophones';
import type { ParagraphPosition, PlaybackItem, PlaybackState } from '@/speech/playbackTypes';
import { splitSentences } from '@/speech/splitSentences';
import type { ContentLanguage, ReadingPreferences } from '@/user-data/readingPreferences';

import { listParagraphs, type Paragraph } from './paragraphs';

export const OTHER_LANGUAGES = { zh: 'en', en: 'zh' } as const;

/** A paragraph in one language, or one sentence of it. */
export interface TextSelection extends Paragraph {
  language: ContentLanguage;
  sentenceIndex?: number;
}

export interface PlaybackEnvironment {
  ownerId: string;
  i18n: I18n;
  preferences: ReadingPreferences;
  /** Returns `null` when playback ends with the entry `surnameId`. */
  loadNextDetail: (surnameId: number) => Promise<SurnameDetail> | null;
}

type SpokenEntry = Pick<SurnameDetail, 'id' | 'figures'>;

export function getSelectedText(
  { text, language, sentenceIndex }: TextSelection,
  script: Script,
): string {
  const paragraph = getLocalizedText(text, language, script);
  if (sentenceIndex === undefined) return paragraph;
  return splitSentences(paragraph, language)[sentenceIndex] ?? paragraph;
}

/** Returns the paragraph that the screen `ownerId` is playing or paused at. */
export function getSpokenPosition(
  { item }: PlaybackState,
  ownerId: string,
): ParagraphPosition | null {
  return item?.ownerId === ownerId && item.position.kind === 'paragraph' ? item.position : null;
}

function createItem(
  environment: PlaybackEnvironment,
  detail: SpokenEntry,
  selections: readonly TextSelection[],
  index: number,
): PlaybackItem {
  const { ownerId, i18n, preferences, loadNextDetail } = environment;
  const selection = selections[index]!;
  const { text, section, language } = selection;
  const surname = getSurname(detail.id);
  const otherLanguage = OTHER_LANGUAGES[language];
  const isBilingual = selections.some((other) => other.language === otherLanguage);
  const substituteHomophones = createHomophoneSubstituter({
    surname: surname.hanzi,
    figureNames: detail.figures.map(({ name }) => name.hans),
  });
  const createItemAt = (itemIndex: number): PlaybackItem =>
    createItem(environment, detail, selections, itemIndex);

  async function loadNextItem(): Promise<PlaybackItem | null> {
    if (index + 1 < selections.length) return createItemAt(index + 1);
    const nextDetail = await loadNextDetail(detail.id);
    return nextDetail && createEntryItem(environment, nextDetail);
  }

  return {
    ownerId,
    position: {
      kind: 'paragraph',
      surnameId: detail.id,
      key: text.hans,
      index,
      count: selections.length,
      createItemAt,
    },
    metadata: {
      title: getTitle(surname, preferences),
      subtitle: i18n.t(section ? `detail:section.${section}` : 'detail:player.title'),
    },
    language,
    // The homophones are keyed by simplified characters, so that script is spoken in each interface.
    steps: createSpeechSteps(
      getSelectedText(selection, 'simplified'),
      language,
      substituteHomophones,
    ),
    fallback: isBilingual ? { kind: 'skip', otherLanguage } : undefined,
    loadNextItem,
  };
}

/** Returns the first item of the whole entry, which is read in the languages of the reading mode. */
export function createEntryItem(
  environment: PlaybackEnvironment,
  detail: SurnameDetail,
): PlaybackItem {
  const { mode } = environment.preferences;
  const languages: ContentLanguage[] = mode === 'bilingual' ? ['zh', 'en'] : [mode];
  const selections = listParagraphs(environment.i18n, detail).flatMap((paragraph) =>
    languages.map((language) => ({ ...paragraph, language })),
  );
  return createItem(environment, detail, selections, 0);
}

export function createSelectionItem(
  environment: PlaybackEnvironment,
  detail: SpokenEntry,
  selection: TextSelection,
): PlaybackItem {
  return createItem({ ...environment, loadNextDetail: () => null }, detail, [selection], 0);
}
