import type { TFunction } from 'i18next';

import type { ImportError, ImportOutcome } from '../importBackup';
import { MAX_BACKUP_MEGABYTES } from './backupFormat';

interface OutcomeText {
  title: string;
  message: string;
}

function describeImportError(t: TFunction<'dataHub'>, error: ImportError): OutcomeText {
  if (error.kind === 'invalidLine') {
    const cause = t(`import.cause.${error.cause}`, { replace: error });
    return {
      title: t('import.invalidLine.title', { lineNumber: error.lineNumber }),
      message: t('import.invalidLine.message', { cause }),
    };
  }
  return {
    title: t(`import.${error.kind}.title`),
    message: t(`import.${error.kind}.message`, { megabytes: MAX_BACKUP_MEGABYTES }),
  };
}

/** `isPersistent` is false when the user continued without saving after a failed load. */
export function describeImportOutcome(
  t: TFunction<'dataHub'>,
  outcome: ImportOutcome,
  isPersistent: boolean,
): OutcomeText {
  if (outcome.status === 'failed') return describeImportError(t, outcome.error);
  const savedKey = outcome.summary.changes.length > 0 ? 'saved' : 'upToDate';
  const unsavedKey = isPersistent ? 'unsaved' : 'savingDisabled';
  const key = outcome.status === 'saved' ? savedKey : unsavedKey;
  return {
    title: t(`import.${key}.title`),
    message: t(`import.${key}.message`),
  };
}
