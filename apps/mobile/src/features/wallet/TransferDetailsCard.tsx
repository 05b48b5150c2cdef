import { paymentQr, plainRubles, transferTo, type Kopecks, type Transfer } from '@lepta/domain';
import {
  Button,
  Card,
  DividedList,
  FitText,
  IconButton,
  QueryContent,
  Row,
  Stack,
  StateCard,
  Text,
  useUnmaskedFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { useOperator } from '@/hooks';
import { walletStrings } from './strings';
import { useCopy } from './useCopy';

/** In the order that a bank's form asks for them, after the one that must not be forgotten. */
const FIELDS = ['purpose', 'name', 'account', 'bik', 'inn', 'kpp', 'bankName', 'corrAccount'] as const;

interface Detail {
  label: string;
  text: string;
  /** What is shown, where it is not what is copied. */
  shown?: string;
}

function DetailRow({ label, text, shown = text }: Detail): ReactNode {
  const t = useStrings(walletStrings);
  const { copied, icon, copy } = useCopy(text);
  const Value = /^\d+$/.test(shown) ? FitText : Text;
  return (
    <Row style={{ paddingVertical: 8 }}>
      <Stack gap={0} flex>
        <Text variant="caption" color={copied ? 'success' : 'faint'}>
          {copied ? t('transfer.copied') : label}
        </Text>
        <Value variant="label" selectable>
          {shown}
        </Value>
      </Stack>
      <IconButton plain icon={icon} label={t('transfer.copy', { field: label })} onPress={copy} />
    </Row>
  );
}

function Details({ transfer }: { transfer: Transfer }): ReactNode {
  const t = useStrings(walletStrings);
  const { money } = useUnmaskedFormat();
  const { amount } = transfer;
  const details: Detail[] = [
    ...(amount ? [{ label: t('field.amount'), text: plainRubles(amount), shown: money(amount) }] : []),
    ...FIELDS.map((field) => ({ label: t(`field.${field}`), text: transfer[field] })),
  ];
  const all = useCopy(details.map(({ label, text }) => `${label}: ${text}`).join('\n'));
  return (
    <>
      <Card title={t('transfer.qr')} subtitle={t('transfer.qrHint')}>
        <Stack accessible role="img" aria-label={t('transfer.qrLabel')} align="center">
          {/* Black on white in both themes: not every bank's scanner reads an inverted code. */}
          <QRCode value={paymentQr(transfer)} size={246} quietZone={14} />
        </Stack>
      </Card>
      <Card title={t('transfer.details')}>
        <DividedList>
          {details.map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </DividedList>
        <Button
          variant="tinted"
          icon={all.icon}
          title={t(all.copied ? 'transfer.copied' : 'transfer.copyAll')}
          onPress={all.copy}
        />
      </Card>
    </>
  );
}

interface TransferDetailsProps {
  kind: 'investor' | 'loan';
  reference: string;
  amount?: Kopecks | null;
}

/** How to pay the operator: a QR for a bank's app, and each detail to copy. */
export function TransferDetailsCard({ kind, reference, amount }: TransferDetailsProps): ReactNode {
  const t = useStrings(walletStrings);
  return (
    <QueryContent query={useOperator()}>
      {(operator) => {
        const transfer = operator && transferTo(operator, kind, reference, amount);
        if (transfer) return <Details transfer={transfer} />;
        return <StateCard icon="bank-outline" title={t('transfer.none')} hint={t('transfer.noneHint')} />;
      }}
    </QueryContent>
  );
}
