import { LANGUAGES, translatorFor } from '#src/utils/text/translator';

const PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
] as const;

/** The string catalogue from which Xcode translates Info.plist. Android words its own prompts. */
export function permissionPrompts(): object {
  const strings = PROMPTS.map(name => {
    const localizations = LANGUAGES.map(language => [
      language,
      { stringUnit: { state: 'translated', value: translatorFor(language)(`permission.${name}`) } },
    ]);
    return [name, { extractionState: 'manual', localizations: Object.fromEntries(localizations) }];
  });
  return { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
}
