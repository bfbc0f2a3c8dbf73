import { useAtomValue } from 'jotai';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { CountryList, type CountryListRef } from '@/components/list/CountryList';
import { Text } from '@/components/text/Text';
import { TextField } from '@/components/text/TextField';
import { matchTypedName, searchCountries } from '@/countries/names';
import type { Iso2 } from '@/countries/types';
import type { DailyAttempt } from '@/features/daily/attempt';
import { showToast } from '@/state/overlays';
import { languageAtom } from '@/state/settings';
import { size } from '@/theme/tokens';

import { useStyles } from './DailyScreen.styles';
import { GuessRow } from './GuessRow';
import { PuzzleCard } from './PuzzleCard';
import { useRoomToSearch } from './useRoomToSearch';

interface DailyGameProps {
  attempt: DailyAttempt;
  dock: ReactNode;
  onGuess: (iso2: Iso2) => void;
}

/** A guess brings the whole list back, and the second half of a double tap would land on another country. */
const DOUBLE_TAP_MS = 400;

export function DailyGame({ attempt, dock, onGuess }: DailyGameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const language = useAtomValue(languageAtom);
  const list = useRef<CountryListRef>(null);
  const settling = useRef(false);
  const [query, setQuery] = useState('');
  const { onListLayout, onHeaderLayout } = useRoomToSearch(list, query);
  const countries = searchCountries(query, language);

  const makeGuess = (iso2: Iso2): void => {
    if (settling.current) return;
    if (attempt.guesses.includes(iso2)) return showToast(t('daily.guessed'));
    settling.current = true;
    setTimeout(() => (settling.current = false), DOUBLE_TAP_MS);
    Keyboard.dismiss();
    setQuery('');
    list.current?.scrollToOffset({ offset: 0, animated: false });
    onGuess(iso2);
  };
  // Enter spends a guess only on text that can mean just one country.
  const submit = (): void => {
    const match = matchTypedName(query, language);
    if (match.kind === 'exact') makeGuess(match.iso2);
    else if (countries.length === 1) makeGuess(countries[0]!.iso2);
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
        onChangeText={(text) => {
          settling.current = false;
          setQuery(text);
        }}
        onSubmitEditing={submit}
      />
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
        data={countries}
        renderItem={({ item: { iso2 } }) => (
          <GuessRow iso2={iso2} guessed={attempt.guesses.includes(iso2)} onGuess={makeGuess} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text role="alert" centred>
            {t('atlas.noName')}
          </Text>
        }
        ListFooterComponent={<View style={{ height: bottom }} />}
        onLayout={onListLayout}
      />
    </Screen>
  );
}
