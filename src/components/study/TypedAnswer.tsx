import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button/Button';
import { LiveText } from '@/components/text/LiveText';
import { TextField } from '@/components/text/TextField';
import { useCountryName } from '@/components/text/useCountryName';
import { matchTypedName, placeOutside } from '@/countries/names';
import type { Iso2 } from '@/countries/types';
import type { Reply } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { showToast } from '@/state/overlays';

interface TypedAnswerProps {
  asked: Iso2;
  onReply: (reply: Reply) => void;
}

/** Text that names no country, or several, spends no answer. */
export function TypedAnswer({ asked, onReply }: TypedAnswerProps): ReactNode {
  const { t, language } = useTranslation();
  const nameOf = useCountryName();
  const [text, setText] = useState('');
  const [doubt, setDoubt] = useState<{ message: string; candidates: Iso2[] } | null>(null);

  const blank = text.trim() === '';

  const check = (): void => {
    if (blank) return;
    const match = matchTypedName(text, language);
    if (match.kind === 'unknown') {
      const name = placeOutside(text, language);
      return setDoubt({
        message: name ? t('atlas.outside', { name }) : t('study.typing.unknown'),
        candidates: [],
      });
    }
    if (match.kind === 'ambiguous') {
      return setDoubt({ message: t('study.typing.ambiguous'), candidates: match.candidates });
    }
    if (match.kind === 'misspelt' && match.iso2 === asked) {
      showToast(t('study.typing.spelling', { name: nameOf(asked) }));
    }
    onReply({ chosen: match.iso2 });
  };

  return (
    <>
      <TextField
        label={t('study.typing.field')}
        value={text}
        autoFocus
        returnKeyType="done"
        blurOnSubmit={false}
        testID="typed-answer"
        onChangeText={(typed) => {
          setText(typed);
          setDoubt(null);
        }}
        onSubmitEditing={check}
      />
      {doubt && (
        <LiveText variant="row" colour="coralText" role="alert">
          {doubt.message}
        </LiveText>
      )}
      {doubt?.candidates.map((chosen) => (
        <Button
          key={chosen}
          tone="plain"
          label={nameOf(chosen)}
          testID="answer"
          onPress={() => onReply({ chosen })}
        />
      ))}
      {blank ? (
        <Button
          tone="plain"
          label={t('study.dontKnow')}
          testID="check-typed"
          onPress={() => onReply({ chosen: null })}
        />
      ) : (
        <Button label={t('study.typing.check')} testID="check-typed" onPress={check} />
      )}
    </>
  );
}
