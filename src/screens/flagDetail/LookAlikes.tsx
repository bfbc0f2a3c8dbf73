import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Card } from '@/components/card/Card';
import { Flag } from '@/components/flag/Flag';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { closeLookAlikes, differingPart, flagDifference } from '@/countries/descriptions';
import type { Iso2 } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';
import { flagBox, type TextVariant } from '@/theme/tokens';

import { useStyles } from './FlagDetailScreen.styles';

function Compared({ iso2, other, variant }: { iso2: Iso2; other: Iso2; variant: TextVariant }): ReactNode {
  const styles = useStyles();
  const nameOf = useCountryName();
  return (
    <View style={styles.compared}>
      <Flag iso2={iso2} box={flagBox.medium} ringed={differingPart(iso2, other)} />
      <Text variant={variant} centred>
        {nameOf(iso2)}
      </Text>
    </View>
  );
}

export function LookAlikes({ iso2 }: { iso2: Iso2 }): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const nameOf = useCountryName();
  const lookAlikes = closeLookAlikes(iso2);
  if (lookAlikes.length === 0) return null;
  return (
    <Card title={t('detail.lookAlikes')}>
      {lookAlikes.map((other) => {
        const difference = flagDifference(other, iso2, t, language);
        return (
          <Tappable
            key={other}
            label={`${nameOf(other)}\n${difference}`}
            style={styles.lookAlike}
            testID={`look-alike-${other}`}
            onPress={() => navigation.dispatch(StackActions.push('FlagDetail', { iso2: other }))}
          >
            <View style={styles.comparison}>
              <Row>
                <Compared iso2={other} other={iso2} variant="row" />
                <Compared iso2={iso2} other={other} variant="lead" />
              </Row>
              <Text>{difference}</Text>
            </View>
            <Icon name="chevron-forward" colour="outline" />
          </Tappable>
        );
      })}
    </Card>
  );
}
