import { StackActions, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tappable } from '@/components/button/Tappable';
import { Card } from '@/components/card/Card';
import { FlagRow } from '@/components/flag/FlagRow';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { flagDifference } from '@/countries/descriptions';
import type { Country } from '@/countries/types';
import { languageAtom } from '@/state/settings';
import { useTheme } from '@/theme/theme';

import { useStyles } from './FlagDetailScreen.styles';

const NEAREST = 5;

export function LookAlikes({ country: { iso2, lookAlikes } }: { country: Country }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const navigation = useNavigation();
  const language = useAtomValue(languageAtom);
  const nameOf = useCountryName();
  return (
    <Card title={t('detail.lookAlikes')}>
      {lookAlikes.slice(0, NEAREST).map((other) => {
        const difference = flagDifference(other, iso2, t, language);
        return (
          <Tappable
            key={other}
            label={`${nameOf(other)}\n${difference}`}
            style={styles.lookAlike}
            testID={`look-alike-${other}`}
            onPress={() => navigation.dispatch(StackActions.push('FlagDetail', { iso2: other }))}
          >
            <FlagRow iso2={other} trailing={!largeText && <Icon name="chevron-forward" colour="outline" />} />
            <Text>{difference}</Text>
          </Tappable>
        );
      })}
    </Card>
  );
}
