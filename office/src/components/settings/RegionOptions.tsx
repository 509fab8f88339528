import { getCountryCodes } from '@glazeday/domain/phone-number';
import { useTranslation } from 'react-i18next';

export function CountryOptions() {
  const locale = useTranslation().i18n.language;
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  return getCountryCodes()
    .map((code) => ({ code, name: countryNames.of(code) ?? code }))
    .sort((left, right) => left.name.localeCompare(right.name, locale))
    .map(({ code, name }) => (
      <option key={code} value={code}>
        {name}
      </option>
    ));
}

/** `storedTimeZone` is always listed, because browsers use different names for some zones. */
export function TimeZoneOptions({ storedTimeZone }: { storedTimeZone: string }) {
  const timeZones = new Set([storedTimeZone, ...Intl.supportedValuesOf('timeZone')]);
  return [...timeZones].sort().map((timeZone) => (
    <option key={timeZone} value={timeZone}>
      {timeZone.replaceAll('_', ' ')}
    </option>
  ));
}
