import { DEVICE_KEY_ITEM, ensureDeviceKey, useClient } from '@lepta/client';
import { identifierInput, type CodeSent, type Language } from '@lepta/domain';
import {
  Banner,
  Button,
  CodeEntry,
  commonStrings,
  FailureBanner,
  FormText,
  useLanguage,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Form } from '../../components';
import { useCommandForm } from '../../hooks';
import { signInStrings } from './strings';

const schema = z.object({ identifier: identifierInput });

export function SignInForm(): ReactNode {
  const t = useStrings(signInStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { call, signIn, newRequestId } = useClient();
  const [sent, setSent] = useState<CodeSent | null>(null);
  const sender = (): { language: Language; deviceKey: string | null } => ({
    language,
    deviceKey: localStorage.getItem(DEVICE_KEY_ITEM),
  });
  const { form, submit, canSubmit, busy, error } = useCommandForm({
    command: 'requestCode',
    schema,
    defaults: { identifier: '' },
    input: (values) => ({ ...values, ...sender() }),
    onDone: setSent,
  });

  async function verify(code: string): Promise<void> {
    const deviceKey = await ensureDeviceKey(localStorage, newRequestId);
    await signIn((await call('verifyCode', { ...form.getValues(), code, deviceKey })).token);
  }

  if (sent)
    return (
      <>
        <CodeEntry
          sent={sent}
          onSubmit={verify}
          onResend={async () => setSent(await call('requestCode', { ...form.getValues(), ...sender() }))}
        />
        <Button variant="outline" title={common('back')} onPress={() => setSent(null)} />
      </>
    );
  return (
    <Form onSubmit={submit}>
      <FormText
        control={form.control}
        name="identifier"
        label={t('identifier')}
        testID="identifier"
        autoComplete="username"
        autoCapitalize="none"
        autoFocus
      />
      {!canSubmit && <Banner tone="warning" icon="wifi-off" message={common('offline')} />}
      <FailureBanner error={error} />
      <Button title={t('getCode')} disabled={!canSubmit} loading={busy} onPress={submit} />
    </Form>
  );
}
