import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chips } from '@/components/chips/Chips';
import { PlaceOutside } from '@/components/list/PlaceOutside';
import { LiveText } from '@/components/text/LiveText';
import { COLOURS, CONTINENTS } from '@/countries/types';
import type { AtlasFilter } from '@/features/atlas/filter';
import { useTranslation } from '@/i18n/useTranslation';
import { swatches } from '@/theme/swatches';

import { useStyles } from './AtlasScreen.styles';

interface AtlasFiltersProps {
  filter: AtlasFilter;
  found: number;
  /** The place outside the 195 that the search names. */
  place?: string;
  onChange: (filter: AtlasFilter) => void;
}

function toggled<T>(values: T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export function AtlasFilters({ filter, found, place, onChange }: AtlasFiltersProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.filters}>
      <Chips
        label={t('atlas.continents')}
        options={CONTINENTS.map((value) => ({ value, label: t(`continents.${value}`) }))}
        chosen={filter.continents}
        testID="atlas-continent"
        onPress={(continent) => onChange({ ...filter, continents: toggled(filter.continents, continent) })}
      />
      <Chips
        label={t('atlas.colours')}
        options={COLOURS.map((value) => ({
          value,
          label: capitalised(t(`flag.colour.${value}.name`)),
          swatch: swatches[value],
        }))}
        chosen={filter.colours}
        testID="atlas-colour"
        onPress={(colour) => onChange({ ...filter, colours: toggled(filter.colours, colour) })}
      />
      <LiveText variant="group" style={styles.found} testID="atlas-found">
        {t('atlas.found', { count: found })}
      </LiveText>
      {place && <PlaceOutside name={place} />}
    </View>
  );
}
