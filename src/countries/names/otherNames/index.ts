import type { Iso2, Language } from '../../types';
import cs from './cs.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import pl from './pl.json';
import pt from './pt.json';

interface OtherNames {
  /** Other and former names, and abbreviations. A name under two countries is ambiguous. */
  names: Record<Iso2, string[]>;
  /** Places that people search for a country by, but which are no name for it: England, Dubai. */
  parts: Record<Iso2, string[]>;
}

export const OTHER_NAMES: Record<Language, OtherNames> = { en, cs, de, es, fr, it, pl, pt, ja, ko };
