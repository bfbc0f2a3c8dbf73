import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { CountryList, type CountryListRef } from '@/components/list/CountryList';
import { PlaceOutside } from '@/components/list/PlaceOutside';
import { LiveText } from '@/components/text/LiveText';
import { TextField } from '@/components/text/TextField';
import { enteredCountry, findCountries } from '@/countries/names';
import type { Iso2 } from '@/countries/types';
import type { DailyAttempt } from '@/features/daily/attempt';
import { useTranslation } from '@/i18n/useTranslation';
import { showToast } from '@/state/overlays';
import { rooms } from '@/theme/rooms';
import { size } from '@/theme/tokens';

import { useStyles } from './DailyScreen.styles';
import { GuessRow } from './GuessRow';
import { PuzzleCard } from './PuzzleCard';
import { useRoomToSearch } from './useRoomToSearch';

interface DailyGameProps {
  attempt: DailyAttempt;
  dock: ReactNode;
  onGuess: (iso2: Iso2) => Promise<void>;
}

export function DailyGame({ attempt, dock, onGuess }: DailyGameProps): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<CountryListRef>(null);
  const [query, setQuery] = useState('');
  const { onListLayout, onHeaderLayout } = useRoomToSearch(list, query);
  const { matches, place } = findCountries(query, language);

  const makeGuess = async (iso2: Iso2): Promise<void> => {
    if (attempt.guesses.includes(iso2)) return showToast(t('daily.guessed'));
    Keyboard.dismiss();
    // The list comes back in the same frame as the open tile, so that a guess is drawn once.
    await onGuess(iso2);
    setQuery('');
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const submit = (): void => {
    const iso2 = enteredCountry(query, language);
    if (iso2) void makeGuess(iso2);
  };

  const header = (
    <View style={styles.header} onLayout={onHeaderLayout}>
      <PuzzleCard attempt={attempt} />
      <TextField
        label={t('atlas.search')}
        value={query}
        returnKeyType="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        testID="daily-search"
        onChangeText={setQuery}
        onSubmitEditing={submit}
      />
      {place && <PlaceOutside name={place} />}
    </View>
  );
  return (
    <Screen
      bar={<PageBar title={t('daily.title')} />}
      dock={dock}
      list
      widest={size.studyColumn}
      testID="daily"
    >
      <CountryList
        ref={list}
        data={matches}
        room={rooms.guesses}
        searching={query !== ''}
        renderItem={({ item }) => (
          <GuessRow match={item} guessed={attempt.guesses.includes(item.country.iso2)} onGuess={makeGuess} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          place ? null : (
            <LiveText role="alert" centred>
              {t('atlas.noName')}
            </LiveText>
          )
        }
        ListFooterComponent={<View style={{ height: bottom }} />}
        onLayout={onListLayout}
      />
    </Screen>
  );
}
