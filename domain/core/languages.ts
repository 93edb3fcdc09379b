export const LANGUAGES = ['en', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LOCALE_TAGS: Record<Language, string> = {en: 'en', zh: 'zh-CN'};
