import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import type { Installer } from './people';

const REDACTION_MARK = '[…]';

export type Redactor = (text: string) => string;

/**
 * Returns a function that replaces the person's full name, e-mail address and mobile number in free
 * text. A single name stays, because it may be a customer's or an ordinary word such as "Keller".
 */
export function createRedactor(
  person: Pick<Installer, 'displayName' | 'email' | 'mobile'>,
  country: string,
): Redactor {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const fullName = /\s/.test(person.displayName) ? person.displayName : null;
  const patterns = [person.email, fullName].flatMap((phrase) =>
    phrase ? createPhrasePattern(phrase) : [],
  );

  return (text) => {
    const mobileSpellings = findPhoneNumbersInText(text, defaultCountry)
      .filter((match) => match.number.number === person.mobile)
      .map((match) => text.slice(match.startsAt, match.endsAt));
    return [...mobileSpellings, ...patterns].reduce<string>(
      (result, pattern) => result.replaceAll(pattern, REDACTION_MARK),
      text,
    );
  };
}

/** Matches `phrase` as whole words, ignoring case and the amount of white space. */
function createPhrasePattern(phrase: string): RegExp {
  const source = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '\\s+');
  return new RegExp(`(?<![\\p{L}\\p{N}])${source}(?![\\p{L}\\p{N}])`, 'giu');
}
