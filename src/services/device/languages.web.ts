/** Here expo-localization also works out each language's number format, which takes a tenth of a start. */
export function deviceLanguageTags(): readonly string[] {
  return navigator.languages;
}
