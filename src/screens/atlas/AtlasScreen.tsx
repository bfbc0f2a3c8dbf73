import { useAtomValue } from 'jotai';
import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Screen } from '@/components/layout/Screen';
import { topBarHeightAtom } from '@/components/layout/TopBar';
import { useColumnWidth } from '@/components/layout/useColumnWidth';
import { CountryList, type CountryListRef } from '@/components/list/CountryList';
import { Text } from '@/components/text/Text';
import { TextField } from '@/components/text/TextField';
import { findCountries, type Match } from '@/countries/names';
import { isOn, NO_FILTER, passes } from '@/features/atlas/filter';
import { useTranslation } from '@/i18n/useTranslation';
import { rooms } from '@/theme/rooms';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { ActiveFilter } from './ActiveFilter';
import { AtlasFilters } from './AtlasFilters';
import { AtlasRow } from './AtlasRow';
import { useStyles } from './AtlasScreen.styles';

const NARROWEST_COLUMN = 300;

const renderRow = ({ item }: { item: Match }) => <AtlasRow match={item} inGrid={false} />;
const renderCell = ({ item }: { item: Match }) => <AtlasRow match={item} inGrid />;

export function AtlasScreen(): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const list = useRef<CountryListRef>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const { matches: named, place } = findCountries(query, language);
  const matches = isOn(filter) ? named.filter(({ country }) => passes(country, filter)) : named;
  const { tablet, textScale, largeText } = useTheme();
  const barHeight = useAtomValue(topBarHeightAtom);
  const widest = tablet ? size.wideColumn : size.studyColumn;
  const columns = Math.max(1, Math.floor(useColumnWidth(widest) / (NARROWEST_COLUMN * textScale)));

  const search = (text: string): void => {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const filtersHideAll = named.length > 0;
  const nothingFound = (
    <Card title={t('atlas.none')} testID="atlas-empty">
      {(filtersHideAll || !place) && (
        <Text>{t(filtersHideAll ? 'atlas.noneWithFilters' : 'atlas.noName')}</Text>
      )}
      <Button
        tone="plain"
        label={t(filtersHideAll ? 'atlas.clearFilters' : 'atlas.showAll')}
        testID="atlas-clear"
        onPress={() => {
          setFilter(NO_FILTER);
          if (!filtersHideAll) search('');
        }}
      />
    </Card>
  );
  const activeFilter = isOn(filter) && <ActiveFilter filter={filter} onClear={() => setFilter(NO_FILTER)} />;
  // It goes beside the field or under the list, where its coming moves no chip from under the finger.
  const wide = columns > 1;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={barHeight}
      style={styles.fill}
      testID="atlas"
    >
      <Screen inTab list widest={widest}>
        <View style={styles.search}>
          <View style={styles.fill}>
            <TextField
              label={t(largeText ? 'atlas.search' : 'atlas.searchWithCapitals')}
              value={query}
              inputMode="search"
              clearButtonMode="always"
              testID="atlas-search"
              onChangeText={search}
            />
          </View>
          {wide && activeFilter && <View style={styles.fill}>{activeFilter}</View>}
        </View>
        <CountryList
          ref={list}
          data={matches}
          renderItem={renderRow}
          {...(wide && {
            numColumns: columns,
            renderItem: renderCell,
            contentContainerStyle: styles.grid,
            ListHeaderComponentStyle: styles.aroundGrid,
            ListEmptyComponentStyle: styles.aroundGrid,
          })}
          room={rooms.atlas}
          searching={query !== ''}
          ListHeaderComponent={
            <AtlasFilters filter={filter} found={matches.length} place={place} onChange={setFilter} />
          }
          ListEmptyComponent={nothingFound}
          testID="atlas-list"
        />
        {!wide && activeFilter && <View style={styles.underList}>{activeFilter}</View>}
      </Screen>
    </KeyboardAvoidingView>
  );
}
