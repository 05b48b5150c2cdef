import { CODE_LENGTH } from '@lepta/domain';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Button } from '../controls/Button';
import { FailureBanner } from '../display/Banner';
import { defineStrings, useStrings } from '../i18n/strings';
import { Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { radius, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useCountdown } from './useCountdown';

const strings = defineStrings('ui.code', {
  ru: {
    label: 'Код подтверждения',
    sentTo: 'Мы отправили код на {{sentTo}}',
    resend: 'Отправить код ещё раз',
    resendIn: 'Новый код через {{seconds}} с',
    wait: 'Подождите…',
  },
  en: {
    label: 'One-time code',
    sentTo: 'We sent a code to {{sentTo}}',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    wait: 'One moment…',
  },
});

function ResendButton({
  at,
  busy,
  onPress,
}: {
  at: number;
  busy: boolean;
  onPress: () => unknown;
}): ReactNode {
  const t = useStrings(strings);
  const seconds = useCountdown(at);
  const title = seconds > 0 ? t('resendIn', { seconds }) : t('resend');
  return (
    <Button
      variant="ghost"
      title={busy ? t('wait') : title}
      loading={busy}
      disabled={seconds > 0}
      onPress={onPress}
    />
  );
}

interface CodeEntryProps {
  sentTo: string;
  /** When another code can be asked for, by the device's own clock. */
  resendAt: number;
  /** A rejection is shown, and empties the boxes for another try. */
  onSubmit: (code: string) => Promise<unknown>;
  /** Should lead to a new `resendAt`, which restarts the timer. A rejection is shown. */
  onResend: () => Promise<unknown>;
}

/** Takes a one-time code and submits it as its last digit arrives. */
export function CodeEntry({ sentTo, resendAt, onSubmit, onResend }: CodeEntryProps): ReactNode {
  const t = useStrings(strings);
  const { colors } = useTheme();
  const input = useRef<OtpInputRef>(null);
  // Autofill can deliver a code several times before the next render.
  const submitted = useRef<string>(null);
  const resending = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  function clear(): void {
    submitted.current = null;
    input.current?.clear();
    input.current?.focus();
  }

  async function attempt(action: () => Promise<unknown>): Promise<void> {
    setBusy(true);
    setError(null);
    try {
      await action();
    } catch (cause) {
      setError(cause as Error);
      clear();
    }
    setBusy(false);
  }

  function submit(code: string): void {
    if (submitted.current === code) return;
    submitted.current = code;
    void attempt(() => onSubmit(code));
  }

  async function resend(): Promise<void> {
    if (resending.current) return;
    resending.current = true;
    clear();
    await attempt(onResend);
    resending.current = false;
  }

  return (
    <Stack gap={16}>
      <Text color="secondary">{t('sentTo', { sentTo })}</Text>
      <OtpInput
        ref={input}
        numberOfDigits={CODE_LENGTH}
        onFilled={submit}
        focusColor={colors.primary}
        textProps={{ allowFontScaling: false }}
        textInputProps={{
          'aria-label': t('label'),
          // A pasted code may come with spaces or a dash.
          maxLength: undefined,
          onChangeText: (text) => !busy && input.current?.setValue(text.replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: {
            ...styles.box,
            backgroundColor: colors.card,
            borderColor: colors.faint,
          },
          focusedPinCodeContainerStyle: styles.focused,
          pinCodeTextStyle: { ...typography.figure, color: colors.text },
        }}
      />
      <FailureBanner error={error} />
      <ResendButton key={resendAt} at={resendAt} busy={busy} onPress={resend} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: 8 },
  box: { flex: 1, height: 56, borderRadius: radius.md },
  focused: { borderWidth: 2 },
});
