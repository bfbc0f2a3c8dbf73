import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { LinkRow } from '@/components/settings/rows';
import { useTranslation } from '@/i18n/useTranslation';
import { MINUTE_MS } from '@/lib/calendar';
import { utcOffsetAt } from '@/state/reminders';
import { useTheme } from '@/theme/theme';

export interface TimeRowProps {
  title: string;
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

/** The phone's own time picker: wheels under the row on iOS, a dialog on Android. */
export function TimeRow({ title, time, onChange }: TimeRowProps): ReactNode {
  const { t, language } = useTranslation();
  const { scheme } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';
  const is24Hour = uses24hourClock ?? true;
  // Any date without a clock change will do. The picker is in the phone's time zone, and `Date` may not be.
  const inUtc = Date.parse(`2025-01-15T${time}Z`);
  const offsetMs = (instant: number): number => utcOffsetAt(instant) * MINUTE_MS;
  const clock = new Intl.DateTimeFormat(language, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  return (
    <>
      <LinkRow title={title} description={clock.format(inUtc)} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          mode="time"
          display={inline ? 'spinner' : 'default'}
          value={new Date(inUtc - offsetMs(inUtc))}
          is24Hour={is24Hour}
          themeVariant={scheme}
          positiveButton={{ label: t('common.done') }}
          negativeButton={{ label: t('common.cancel') }}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(inline);
            const at = picked.getTime();
            onChange(new Date(at + offsetMs(at)).toISOString().slice(11, 16));
          }}
        />
      )}
    </>
  );
}
