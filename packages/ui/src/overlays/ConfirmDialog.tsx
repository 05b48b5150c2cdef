import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { FailureBanner } from '../display/Banner';
import { commonStrings } from '../i18n/commonStrings';
import type { Failure } from '../i18n/refusals';
import { useStrings } from '../i18n/strings';
import { Grid } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmDialogProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => unknown;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: Failure | Error | null;
}

export function ConfirmDialog({
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  danger,
  loading,
  disabled,
  error,
  children,
  ...sheet
}: ConfirmDialogProps): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Sheet
      {...sheet}
      footer={
        <Grid minWidth={200}>
          <Button
            variant={danger ? 'danger' : 'filled'}
            title={confirmTitle}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            variant="outline"
            title={cancelTitle ?? t('cancel')}
            disabled={loading}
            onPress={sheet.onClose}
          />
        </Grid>
      }
    >
      {!!message && <Text color="secondary">{message}</Text>}
      {children}
      <FailureBanner error={error} />
    </Sheet>
  );
}
