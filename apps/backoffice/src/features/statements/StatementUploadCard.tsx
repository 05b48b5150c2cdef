import { useConnection } from '@lepta/client';
import { BANK_FILE_LIMITS } from '@lepta/domain';
import { Button, Card, FailureBanner, ListRow, SplitRow, useStrings, useTheme } from '@lepta/ui';
import { useRef, useState, type ReactNode } from 'react';
import { FileInput } from '../../components/FileInput';
import { statementsStrings } from './strings';
import { useUpload } from './useUpload';

export function StatementUploadCard(): ReactNode {
  const t = useStrings(statementsStrings);
  const { colors } = useTheme();
  const online = useConnection() === 'online';
  const upload = useUpload();
  const picker = useRef<HTMLInputElement>(null);
  const [isOver, setOver] = useState(false);

  function take(file: File | undefined): void {
    if (file && online && !upload.isPending) upload.mutate(file);
  }

  return (
    <div
      onDragOver={(event) => {
        event.preventDefault();
        setOver(true);
      }}
      onDragLeave={() => setOver(false)}
      onDrop={(event) => {
        event.preventDefault();
        setOver(false);
        take(event.dataTransfer.files[0]);
      }}
    >
      <FileInput ref={picker} onChoose={take} />
      <Card
        padding={20}
        style={{
          borderStyle: 'dashed',
          borderColor: colors.faint,
          backgroundColor: colors[isOver ? 'tint' : 'card'],
        }}
      >
        <SplitRow
          minWidth={280}
          end={
            <Button
              variant="tinted"
              title={t(upload.isPending ? 'status.reading' : 'choose')}
              loading={upload.isPending}
              disabled={!online}
              onPress={() => picker.current?.click()}
            />
          }
        >
          <ListRow
            icon="file-upload-outline"
            title={t('drop')}
            caption={t('dropHint', { limit: BANK_FILE_LIMITS.payments })}
          />
        </SplitRow>
        <FailureBanner error={upload.error} />
      </Card>
    </div>
  );
}
