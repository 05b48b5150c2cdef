import {
  ANALYSED_MONTHS,
  debtCover,
  LEAST_COVER,
  monthlyService,
  wholeMonths,
  type CashFlow,
  type Cover,
  type Installment,
} from '@lepta/domain';
import { Badge, QueryContent, radius, Row, Stack, Text, useFormat, useStrings, useTheme } from '@lepta/ui';
import type { ReactNode } from 'react';
import { FineRow } from './FineRow';
import { analysisStrings } from './strings';
import { useLeptaService } from './useLeptaService';

interface CoverPanelProps {
  borrowerId: string;
  analysis: CashFlow | null;
  /** Of the terms that are typed, once they are complete. */
  schedule?: readonly Installment[];
}

const PARTS = ['netInflow', 'newLoan', 'leptaLoans', 'otherLenders'] as const;

function Working({ cover }: { cover: Cover }): ReactNode {
  const t = useStrings(analysisStrings);
  const { number, money } = useFormat();
  return (
    <>
      <Row wrap>
        <Text variant="title" color={cover.flagged ? 'error' : 'text'}>
          {number(cover.ratio, 2)}
        </Text>
        {cover.flagged && (
          <Badge
            tone="error"
            icon="alert-outline"
            label={t('cover.under', { least: number(LEAST_COVER, 2) })}
          />
        )}
      </Row>
      {PARTS.map((part) => (
        <FineRow key={part} label={t(`cover.${part}`)} value={money(cover[part])} />
      ))}
      {cover.months < ANALYSED_MONTHS && (
        <Text variant="caption" color="secondary">
          {t('cover.months', { months: cover.months, all: ANALYSED_MONTHS })}
        </Text>
      )}
    </>
  );
}

export function CoverPanel({ borrowerId, analysis, schedule }: CoverPanelProps): ReactNode {
  const t = useStrings(analysisStrings);
  const backgroundColor = useTheme().colors.tile;
  const service = useLeptaService(borrowerId);

  function content(): ReactNode {
    if (!analysis || wholeMonths(analysis).length === 0) return <Text>{t('cover.needsMonth')}</Text>;
    if (!schedule) return <Text>{t('cover.needsTerms')}</Text>;
    return (
      <QueryContent query={service}>
        {(leptaLoans) => {
          const cover = debtCover(analysis, { newLoan: monthlyService(schedule), leptaLoans });
          return cover && <Working cover={cover} />;
        }}
      </QueryContent>
    );
  }

  return (
    <Stack gap={4} padding={12} testID="cover" style={{ backgroundColor, borderRadius: radius.md }}>
      <Text variant="caption" color="secondary">
        {t('cover.title')}
      </Text>
      {content()}
    </Stack>
  );
}
