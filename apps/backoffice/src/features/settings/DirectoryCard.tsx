import { bikDirectory, useClient, useConnection, useDocument } from '@lepta/client';
import { DIRECTORY_LIMITS, refuse } from '@lepta/domain';
import {
  Button,
  Card,
  DividedList,
  FailureBanner,
  LabelValueRow,
  QueryContent,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { base64Of, FileInput } from '../../components/FileInput';
import { announce } from '../../components/SuccessToast';
import { directoryStrings } from './directoryStrings';

export function DirectoryCard(): ReactNode {
  const t = useStrings(directoryStrings);
  const format = useFormat();
  const { call } = useClient();
  const online = useConnection() === 'online';
  const picker = useRef<HTMLInputElement>(null);
  const load = useMutation({
    async mutationFn(file: File) {
      if (file.size > DIRECTORY_LIMITS.bytes) refuse({ reason: 'directory-too-large' });
      await call('loadDirectory', { fileName: file.name, base64: base64Of(await file.arrayBuffer()) });
      announce(t('done'));
    },
  });
  const choose = (
    <Button
      variant="tinted"
      size="sm"
      title={t('load')}
      loading={load.isPending}
      disabled={!online}
      onPress={() => picker.current?.click()}
    />
  );
  return (
    <Card title={t('title')} action={choose} gap={8} testID="directory">
      <FileInput ref={picker} accept=".zip,.xml" onChoose={load.mutate} />
      <QueryContent query={useDocument(bikDirectory())}>
        {(loaded) =>
          loaded ? (
            <DividedList>
              <LabelValueRow label={t('day')} value={format.numericDay(loaded.day)} />
              <LabelValueRow label={t('banks')} value={format.number(loaded.count)} />
              <LabelValueRow
                label={t('loaded')}
                value={`${format.dateTime(loaded.loadedAt)} · ${loaded.loadedByName}`}
              />
            </DividedList>
          ) : (
            <Text color="faint">{t('none')}</Text>
          )
        }
      </QueryContent>
      <Text variant="caption" color="faint">
        {t('hint')}
      </Text>
      <FailureBanner error={load.error} />
    </Card>
  );
}
