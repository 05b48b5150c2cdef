import {
  DEVICE_KEY_ITEM,
  ensureDeviceKey,
  requestSignInCode,
  useClient,
  useConnection,
  useSend,
  type AwaitedCode,
} from '@lepta/client';
import { identifierInput } from '@lepta/domain';
import {
  Banner,
  Button,
  CodeEntry,
  commonStrings,
  FailureBanner,
  FormText,
  useLanguage,
  useStrings,
  useZodForm,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Form } from '../../components';
import { signInStrings } from './strings';

const schema = z.object({ identifier: identifierInput });

export function SignInForm(): ReactNode {
  const t = useStrings(signInStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { call, signIn, newRequestId } = useClient();
  const offline = useConnection() === 'offline';
  const form = useZodForm(schema, { identifier: '' });
  const [awaited, setAwaited] = useState<{ identifier: string; code: AwaitedCode } | null>(null);

  async function requestCode(identifier: string): Promise<void> {
    const deviceKey = localStorage.getItem(DEVICE_KEY_ITEM);
    setAwaited({ identifier, code: await requestSignInCode(call, { identifier, language, deviceKey }) });
  }

  async function verify(identifier: string, code: string): Promise<void> {
    const deviceKey = await ensureDeviceKey(localStorage, newRequestId);
    await signIn((await call('verifyCode', { identifier, code, deviceKey })).token);
  }

  const request = useSend(requestCode);
  const submit = form.handleSubmit(({ identifier }) => request.mutate(identifier));

  if (awaited)
    return (
      <>
        <CodeEntry
          {...awaited.code}
          onSubmit={(code) => verify(awaited.identifier, code)}
          onResend={() => requestCode(awaited.identifier)}
        />
        <Button variant="outline" title={common('back')} onPress={() => setAwaited(null)} />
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
      {offline && <Banner tone="warning" icon="wifi-off" message={common('offline')} />}
      <FailureBanner error={request.error} />
      <Button title={t('getCode')} disabled={offline} loading={request.isPending} onPress={submit} />
    </Form>
  );
}
