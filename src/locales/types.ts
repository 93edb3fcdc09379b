/** The Chinese counterpart of an English message tree. Chinese has no singular, so `_one` keys are left out. */
export type ChineseMessages<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};
