import type { WatchRequirements } from '@glazeday/domain/watch-messages';
import catalog from '../../phone/targets/watch/Localizable.xcstrings' with { type: 'json' };

export const language = navigator.language.startsWith('de') ? 'de' : 'en';

/** Looks `key` up in the real watch app's string catalog. */
export function localize(key: string, argument = ''): string {
  const entry = catalog.strings[key];
  if (!entry) throw new Error(`Localizable.xcstrings has no key "${key}"`);
  return entry.localizations[language].stringUnit.value.replace('%@', () => argument);
}

export function formatMissing(missing: WatchRequirements): string {
  const names = missing.map((requirement) => localize(`requirement.${requirement}`));
  return localize('next.missing', names.join(', '));
}
