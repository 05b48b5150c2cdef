import {
  CONTRACT_KINDS,
  MAX_EXPORTED_CONTRACTS,
  Refused,
  type ContractKind,
  type Period,
} from '@lepta/domain';
import {
  Button,
  ChoiceChips,
  FailureBanner,
  Heading,
  QueryContent,
  Row,
  ShowMoreButton,
  Stack,
  StateCard,
  Text,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { Table, TableBar } from '../../components';
import { partStrings } from '../../components/strings';
import { useUrlChoice } from '../../hooks';
import { contractStrings } from './strings';
import { useContractColumns } from './useContractColumns';
import { useRegisterPages, useWholeRegister } from './useRegister';

interface RegisterProps {
  period: Period;
  kind: ContractKind;
  onKind: (kind: ContractKind) => void;
}

function Register({ period, kind, onKind }: RegisterProps): ReactNode {
  const t = useStrings(contractStrings);
  const parts = useStrings(partStrings);
  const columns = useContractColumns(kind);
  const filter = { contractKind: kind, fromDay: period.from, toDay: period.to };
  const pages = useRegisterPages(filter);
  const readAll = useWholeRegister(filter);
  const { contracts, total } = pages.data ?? { contracts: [], total: 0 };
  const isTooMany = total > MAX_EXPORTED_CONTRACTS;
  return (
    <>
      <TableBar
        csvName={`contracts-${kind}-${period.from}-${period.to}-as-of`}
        columns={columns}
        rows={total > 0 && !isTooMany ? readAll : null}
      >
        <ChoiceChips
          label={t('kindLabel')}
          options={CONTRACT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={onKind}
        />
      </TableBar>
      {isTooMany && <Text color="faint">{t('tooMany', { limit: MAX_EXPORTED_CONTRACTS })}</Text>}
      {!pages.data && pages.error instanceof Refused ? (
        <FailureBanner error={pages.error} />
      ) : (
        <QueryContent query={pages}>
          {() =>
            contracts.length === 0 ? (
              <StateCard icon="file-document-outline" title={t('empty')} hint={t('emptyHint')} />
            ) : (
              <>
                <Table
                  label={t('title')}
                  columns={columns.filter(({ csvOnly }) => !csvOnly)}
                  items={contracts}
                />
                <FailureBanner error={pages.error} />
              </>
            )
          }
        </QueryContent>
      )}
      {pages.hasNextPage && (
        <Row wrap gap={16}>
          <ShowMoreButton list={pages} />
          <Text color="faint">{parts('shown', { shown: contracts.length, total })}</Text>
        </Row>
      )}
    </>
  );
}

export function ContractsCard({ period }: { period: Period }): ReactNode {
  const t = useStrings(contractStrings);
  const [kind, setKind] = useUrlChoice('contracts', CONTRACT_KINDS);
  return (
    <Stack>
      <Heading title={t('title')} subtitle={t('hint')} />
      {kind ? (
        <Register period={period} kind={kind} onKind={setKind} />
      ) : (
        <Row>
          <Button variant="outline" title={t('show')} onPress={() => setKind('loan')} />
        </Row>
      )}
    </Stack>
  );
}
