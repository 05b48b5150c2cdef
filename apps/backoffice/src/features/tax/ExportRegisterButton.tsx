import { useClient, useSend } from '@lepta/client';
import { CSV_TYPE } from '@lepta/domain';
import { Button, FailureBanner, Row, Stack, Text, useLanguage, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { download } from '../../components';
import { registerFiles } from './registerFiles';
import { taxStrings } from './strings';

export function ExportRegisterButton(scope: { periodId: string; yearToDate?: boolean }): ReactNode {
  const t = useStrings(taxStrings);
  const { number } = useFormat();
  const language = useLanguage();
  const { call } = useClient();
  const [rows, setRows] = useState(0);
  const exporting = useSend(async (chosen: typeof scope) => {
    setRows(0);
    const files = registerFiles(async (after) => {
      const part = await call('exportTaxRegister', { ...chosen, after, language });
      setRows((read) => read + part.rows);
      return part;
    });
    for await (const file of files) download(file.name, file, CSV_TYPE);
  });
  return (
    <Stack gap={4}>
      <Row>
        <Button
          variant="outline"
          size="sm"
          icon="download-outline"
          // A period's row also holds the button that pays it.
          title={scope.yearToDate ? t('export') : 'CSV'}
          aria-label={t('export')}
          loading={exporting.isPending}
          onPress={() => exporting.mutate(scope)}
        />
      </Row>
      {exporting.isPending && rows > 0 && (
        <Text variant="caption" color="faint" role="status">
          {t('exported', { rows: number(rows) })}
        </Text>
      )}
      <FailureBanner error={exporting.error} />
    </Stack>
  );
}
