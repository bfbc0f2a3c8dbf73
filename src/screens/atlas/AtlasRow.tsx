import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FlagRow } from '@/components/flag/FlagRow';
import { CountryListRow } from '@/components/list/CountryList';
import { matchNote } from '@/components/list/matchNote';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { Match } from '@/countries/names';
import { STORY_COUNTRIES } from '@/countries/stories';
import { useTranslation } from '@/i18n/useTranslation';
import { size } from '@/theme/tokens';

import { useStyles } from './AtlasScreen.styles';

export function AtlasRow({ match, inGrid }: { match: Match; inGrid: boolean }): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { iso2, names, continent } = match.country;
  const hasStory = STORY_COUNTRIES.includes(iso2);
  const place = matchNote(match, language, t) ?? t(`continents.${continent}`);
  const caption = hasStory ? `${place} · ${t('atlas.hasStory')}` : place;
  return (
    <CountryListRow
      label={`${names[language]}\n${caption}`}
      style={inGrid && styles.cell}
      testID={`atlas-row-${iso2}`}
      onPress={() => navigation.navigate('FlagDetail', { iso2 })}
    >
      <FlagRow
        iso2={iso2}
        trailing={hasStory && <Icon name="book" size={size.iconSmall} colour="mintText" />}
      >
        <Text variant="caption">{caption}</Text>
      </FlagRow>
    </CountryListRow>
  );
}
