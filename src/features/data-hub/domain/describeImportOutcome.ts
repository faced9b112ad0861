import type { i18n as I18n } from 'i18next';

import type { ImportError, ImportOutcome } from '../importBackup';
import { MAX_BACKUP_MEGABYTES } from './backupFormat';

interface OutcomeText {
  title: string;
  message: string;
}

function describeImportError({ t }: I18n, error: ImportError): OutcomeText {
  if (error.kind === 'invalidLine') {
    const cause = t(`dataHub:import.cause.${error.cause}`, { replace: error });
    return {
      title: t('dataHub:import.invalidLine.title', { lineNumber: error.lineNumber }),
      message: t('dataHub:import.invalidLine.message', { cause }),
    };
  }
  return {
    title: t(`dataHub:import.${error.kind}.title`),
    message: t(`dataHub:import.${error.kind}.message`, { megabytes: MAX_BACKUP_MEGABYTES }),
  };
}

/** `isPersistent` is false when the user continued without saving after a failed load. */
export function describeImportOutcome(
  i18n: I18n,
  outcome: ImportOutcome,
  isPersistent: boolean,
): OutcomeText {
  if (outcome.status === 'failed') return describeImportError(i18n, outcome.error);
  const savedKey = outcome.summary.changes.length > 0 ? 'saved' : 'upToDate';
  const unsavedKey = isPersistent ? 'unsaved' : 'savingDisabled';
  const key = outcome.status === 'saved' ? savedKey : unsavedKey;
  return {
    title: i18n.t(`dataHub:import.${key}.title`),
    message: i18n.t(`dataHub:import.${key}.message`),
  };
}
