import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Formats an E.164 number as it is dialled from `phoneRegion`. */
export function formatPhone(phone: string, phoneRegion: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) {
    return phone;
  }
  return number.country === phoneRegion ? number.formatNational() : number.formatInternational();
}
