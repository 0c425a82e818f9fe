import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const countryOf = (region: string) => (isSupportedCountry(region) ? region : undefined);

/** Only where E.164 would hold all that was typed: it has no room for an extension or a second number. */
function parse(typed: string, region: string) {
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry: countryOf(region), extract: false });
  // Canada's 310 service numbers make seven digits possible, but on a form they lack their area code.
  const lacksAreaCode = phone?.countryCallingCode === '1' && phone.nationalNumber.length < 10;
  return phone?.isPossible() && !phone.ext && !lacksAreaCode ? phone : undefined;
}

const NORTH_AMERICAN = /^(?:\+?1[ .-]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;

/** The usual North American forms skip the library, which would be half the time of reading a long list. */
function e164Of(typed: string, region: string): string | undefined {
  const digits = (region === 'US' || region === 'CA') && NORTH_AMERICAN.exec(typed);
  return digits ? `+1${digits.slice(1).join('')}` : parse(typed, region)?.number;
}

export const isPhoneNumber = (typed: string, region: string): boolean => e164Of(typed, region) !== undefined;

/** E.164 where it parses, and otherwise as typed. */
export const storedPhone = (typed: string, region: string): string => e164Of(typed, region) ?? typed.trim();

/** As people in the region write it. `storedPhone` turns it back. */
export function formatPhone(stored: string, region: string): string {
  const phone = parse(stored, region);
  if (!phone) return stored;
  const country = countryOf(region);
  const isLocal = country && getCountryCallingCode(country) === phone.countryCallingCode;
  return isLocal ? phone.formatNational() : phone.formatInternational();
}
