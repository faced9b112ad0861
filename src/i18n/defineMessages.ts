export interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Chinese has only the `other` plural category. */
type EnglishPluralKey = `${string}_${'one' | 'two' | 'few'}`;

type ChineseMessages<English> = {
  [Key in Exclude<keyof English, EnglishPluralKey>]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

interface Messages<English> {
  en: English;
  'zh-Hans': NoInfer<ChineseMessages<English>>;
  'zh-Hant': NoInfer<ChineseMessages<English>>;
}

/** Declares one namespace. A key that is missing from a translation is a type error. */
export function defineMessages<English extends MessageTree>(
  messages: Messages<English>,
): Messages<English> {
  return messages;
}
