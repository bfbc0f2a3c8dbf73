import { useAtomValue } from 'jotai';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { TabScreen } from '@/components/layout/TabScreen';
import { useJustMounted } from '@/components/layout/useJustMounted';
import { CountryList, type CountryListRef } from '@/components/list/CountryList';
import { Text } from '@/components/text/Text';
import { TextField } from '@/components/text/TextField';
import { searchCountries } from '@/countries/names';
import type { Country } from '@/countries/types';
import { filterCountries, NO_FILTER } from '@/features/atlas/filter';
import { languageAtom } from '@/state/settings';
import { size } from '@/theme/tokens';

import { AtlasFilters } from './AtlasFilters';
import { AtlasRow } from './AtlasRow';

/** Two screens of rows keep a fling from meeting blank ones, but would hold up the first flags, and each key of a search. */
const DRAW_AHEAD = { far: 1000, near: 100 };
const FIRST_FLAGS_MS = 250;

const renderRow = ({ item }: { item: Country }) => <AtlasRow country={item} />;

export function AtlasScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useRef<CountryListRef>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const justOpened = useJustMounted(FIRST_FLAGS_MS);
  const named = searchCountries(query, useAtomValue(languageAtom));
  const countries = filterCountries(named, filter);

  const search = (text: string): void => {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const filtersHideAll = named.length > 0;
  const nothingFound = (
    <Card title={t('atlas.none')} testID="atlas-empty">
      <Text>{t(filtersHideAll ? 'atlas.noneWithFilters' : 'atlas.noName')}</Text>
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
  return (
    <TabScreen title={t('tabs.atlas')} list widest={size.studyColumn}>
      <TextField
        label={t('atlas.search')}
        value={query}
        inputMode="search"
        clearButtonMode="always"
        testID="atlas-search"
        onChangeText={search}
      />
      <CountryList
        ref={list}
        data={countries}
        renderItem={renderRow}
        drawDistance={query || justOpened ? DRAW_AHEAD.near : DRAW_AHEAD.far}
        ListHeaderComponent={<AtlasFilters filter={filter} found={countries.length} onChange={setFilter} />}
        ListEmptyComponent={nothingFound}
        testID="atlas-list"
      />
    </TabScreen>
  );
}
