import { type Language, LANGUAGES } from './languages';

/** `deviceLanguageTags` holds BCP 47 tags in the user's order of preference. */
export function resolveLanguage(
  setting: Language | 'system',
  deviceLanguageTags: readonly string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  const [language = 'en'] = deviceLanguageTags.flatMap(tag =>
    LANGUAGES.filter(candidate => candidate === tag.split('-')[0]),
  );
  return language;
}
