import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountryListRow } from '@/components/list/CountryList';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import type { Iso2 } from '@/countries/types';

import { useStyles } from './DailyScreen.styles';

interface GuessRowProps {
  iso2: Iso2;
  guessed: boolean;
  onGuess: (iso2: Iso2) => void;
}

/** A name alone: a flag beside it would turn the game into matching pictures. */
export function GuessRow({ iso2, guessed, onGuess }: GuessRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useCountryName()(iso2);
  return (
    <CountryListRow
      label={name}
      hint={guessed ? t('daily.guessed') : undefined}
      testID={`guess-${iso2}`}
      onPress={() => onGuess(iso2)}
    >
      <View style={styles.choice}>
        <Text variant="row" colour={guessed ? 'coralText' : 'heading'}>
          {name}
        </Text>
        {guessed && <Icon name="close-circle" colour="coralText" />}
      </View>
    </CountryListRow>
  );
}
