import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlagRow } from '@/components/flag/FlagRow';
import { CountryListRow } from '@/components/list/CountryList';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { STORY_COUNTRIES } from '@/countries/stories';
import type { Country } from '@/countries/types';
import { size } from '@/theme/tokens';

import { useStyles } from './AtlasScreen.styles';

export function AtlasRow({ country: { iso2, continent } }: { country: Country }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const nameOf = useCountryName();
  const hasStory = STORY_COUNTRIES.includes(iso2);
  const place = t(`continents.${continent}`);
  const caption = hasStory ? `${place} · ${t('atlas.hasStory')}` : place;
  return (
    <CountryListRow
      label={`${nameOf(iso2)}\n${caption}`}
      testID={`atlas-row-${iso2}`}
      onPress={() => navigation.navigate('FlagDetail', { iso2 })}
    >
      <FlagRow iso2={iso2}>
        <View style={styles.story}>
          <Text variant="caption">{caption}</Text>
          {hasStory && <Icon name="book" size={size.iconSmall} colour="mintText" />}
        </View>
      </FlagRow>
    </CountryListRow>
  );
}
