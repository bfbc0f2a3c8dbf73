import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/button/IconButton';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { useTheme } from '@/theme/theme';

import { Bar } from './Bar';
import { useStyles } from './layout.styles';

/** The bar of a screen that lies on top of the tabs. */
export function PageBar({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Bar>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        testID="back"
        onPress={() => navigation.goBack()}
      />
      <FocusedHeading label={title} style={styles.fill}>
        <Text variant={largeText ? 'row' : 'title'}>{title}</Text>
      </FocusedHeading>
    </Bar>
  );
}
