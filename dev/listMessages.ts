import type { MessageTree } from '@/i18n/defineMessages';
import type { UiLanguage } from '@/i18n/languages';
import { NAMESPACES } from '@/i18n/namespaces';

type MessageEntry = [key: string, message: string];

function flattenMessages(tree: MessageTree, keyPrefix: string): MessageEntry[] {
  return Object.entries(tree).flatMap(([key, value]): MessageEntry[] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

/** Returns each message of `language` with its full key, such as `common:tabs.Home`. */
export function listMessages(language: UiLanguage): MessageEntry[] {
  return Object.entries(NAMESPACES).flatMap(([namespace, messages]) =>
    flattenMessages(messages[language], `${namespace}:`),
  );
}
