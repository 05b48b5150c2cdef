import { useClient } from '@lepta/client';
import { identifierInput, type CodeSent } from '@lepta/domain';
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
  const { call, signIn } = useClient();
  const [sent, setSent] = useState<CodeSent | null>(null);
  const { form, submit, canSubmit, busy, error } = useCommandForm({
    command: 'requestCode',
    schema,
    defaults: { identifier: '' },
    input: (values) => ({ ...values, language }),
    onDone: setSent,
  });

  if (sent)
    return (
      <>
        <CodeEntry
          sent={sent}
          onSubmit={async (code) => signIn((await call('verifyCode', { ...form.getValues(), code })).token)}
          onResend={async () => setSent(await call('requestCode', { ...form.getValues(), language }))}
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
