import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable, type TappableProps } from '@/components/button/Tappable';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { useStyles } from './settings.styles';

interface RowProps {
  title: string;
  description?: string;
  icon?: IconName;
  testID?: string;
}

/** Title and description on the left, the control on the right; the whole row can be tapped. */
function SettingsRow({
  title,
  description,
  icon,
  children,
  ...control
}: RowProps & Partial<TappableProps>): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Tappable
      label={description === undefined ? title : `${title}, ${description}`}
      style={styles.row}
      {...control}
    >
      {icon && !largeText && <Icon name={icon} />}
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {children}
    </Tappable>
  );
}

export function LinkRow(props: RowProps & { onPress: () => void }): ReactNode {
  return (
    <SettingsRow {...props}>
      <Icon name="chevron-forward" colour="outline" />
    </SettingsRow>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...row
}: RowProps & { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  const styles = useStyles();
  return (
    <SettingsRow
      {...row}
      style={[styles.row, styles.toggleRow]}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <View style={[styles.toggle, on && styles.toggleOn]}>
        <View style={[styles.knob, on && styles.knobOn]}>
          {on && <Icon name="checkmark" size={size.iconSmall} colour="mint" />}
        </View>
      </View>
    </SettingsRow>
  );
}

/** One of a `Group`'s choices: mint, with a tick, when chosen. */
export function ChoiceRow({
  title,
  chosen,
  ...control
}: Pick<RowProps, 'title' | 'testID'> &
  Pick<TappableProps, 'accessibilityLanguage'> & { chosen: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      label={title}
      role="radio"
      aria-checked={chosen}
      style={[styles.row, chosen && styles.chosen]}
      {...control}
    >
      <Text variant="row" colour={chosen ? 'onAccent' : 'heading'} style={styles.words}>
        {title}
      </Text>
      {chosen && <Icon name="checkmark-circle" colour="onAccent" />}
    </Tappable>
  );
}
