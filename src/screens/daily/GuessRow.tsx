import type { ReactNode } from 'react';

import { CountryListRow } from '@/components/list/CountryList';
import { matchNote } from '@/components/list/matchNote';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { Match } from '@/countries/names';
import type { Iso2 } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './DailyScreen.styles';

interface GuessRowProps {
  match: Match;
  guessed: boolean;
  onGuess: (iso2: Iso2) => void;
}

/** A name alone: a flag beside it would turn the game into matching pictures. */
export function GuessRow({ match, guessed, onGuess }: GuessRowProps): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const { iso2, names } = match.country;
  const name = names[language];
  const note = matchNote(match, language, t);
  return (
    <CountryListRow
      label={name}
      hint={guessed ? t('daily.guessed') : note}
      style={styles.choice}
      testID={`guess-${iso2}`}
      onPress={() => onGuess(iso2)}
    >
      <Text variant="row" colour={guessed ? 'coralText' : 'heading'} style={styles.guessName}>
        {name}
      </Text>
      {guessed ? (
        <Icon name="close-circle" colour="coralText" />
      ) : (
        note && <Text variant="caption">{note}</Text>
      )}
    </CountryListRow>
  );
}
