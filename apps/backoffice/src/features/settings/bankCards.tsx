import { bankDetailsInput, type BankDetails, type BankDetailsApproval } from '@lepta/domain';
import { Card, Fact, FormText, IconDisc, Row, Ruled, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { useStaff } from '../../hooks';
import { settingsStrings } from './strings';

const FIELDS = ['bankName', 'bik', 'corrAccount', 'account'] as const;

function BankFacts({ bank }: { bank: BankDetails }): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <Ruled>
      {FIELDS.map((name) => (
        <Fact key={name} label={t(`bank.${name}`)} value={bank[name]} />
      ))}
    </Ruled>
  );
}

export function BankCard({ bank, changing }: { bank: BankDetails | null; changing: boolean }): ReactNode {
  const t = useStrings(settingsStrings);
  const edit = (
    <CommandButton
      command="proposeBankDetails"
      variant="tinted"
      size="sm"
      disabled={changing}
      title={t('bank.edit')}
      message={t('bank.message')}
      confirmTitle={t('bank.send')}
      schema={bankDetailsInput}
      defaults={bank ?? { bankName: '', bik: '', corrAccount: '', account: '' }}
      input={(details) => details}
      done={t('bank.done')}
    >
      {({ control }) =>
        FIELDS.map((name) => (
          <FormText key={name} control={control} name={name} label={t(`bank.${name}`)} autoComplete="off" />
        ))
      }
    </CommandButton>
  );
  return (
    <Card title={t('bank.title')} action={edit} gap={4}>
      {bank ? <BankFacts bank={bank} /> : <Text color="faint">{t('unset')}</Text>}
    </Card>
  );
}

export function BankChangeCard({ approval }: { approval: BankDetailsApproval }): ReactNode {
  const t = useStrings(settingsStrings);
  const own = useStaff().id === approval.proposedBy;
  const input = (): { approvalId: string } => ({ approvalId: approval.id });
  return (
    <Card
      title={t('change.title')}
      subtitle={t('change.by', { name: approval.proposedByName, at: approval.createdAt })}
      action={<IconDisc name="clock-outline" tone="warning" />}
      gap={4}
    >
      <BankFacts bank={approval.bank} />
      <Row gap={12}>
        {!own && (
          <CommandButton
            command="approveBankDetails"
            icon="check"
            title={t('change.approve')}
            message={t('change.approveMessage', { account: approval.bank.account })}
            input={input}
            done={t('change.approved')}
          />
        )}
        <CommandButton
          command="declineBankDetails"
          variant="danger"
          title={t('change.decline')}
          message={t('change.declineMessage')}
          input={input}
          done={t('change.declined')}
        />
        {own && <Text color="faint">{t('change.own')}</Text>}
      </Row>
    </Card>
  );
}
