import type { Language } from '@/countries/types';

/** "1 Mar 2027", in the device's time zone unless another is named. */
export function dateFormat(language: Language, timeZone?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric', timeZone });
}
