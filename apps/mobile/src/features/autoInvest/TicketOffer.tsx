import { moneyToPlace, type Buyer } from '@lepta/domain';
import { Banner, Button, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks';
import { autoInvestStrings } from './strings';
import type { StrategyForm } from './useStrategyForm';

/** Offers a ticket that suits the money. The field is out of sight, so it also says when that has been taken. */
export function TicketOffer({
  strategy,
  offeredTicket: ticket,
  ticketRaised,
  takeOfferedTicket,
  buyer,
}: StrategyForm & { buyer: Buyer }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const today = useToday();
  if (!strategy) return null;
  const { amountPerLoan, reserve } = strategy;
  if (ticketRaised)
    return <Banner testID="ticket-offer" message={t('ticket.raised', { ticket: amountPerLoan })} />;
  return (
    ticket !== null && (
      <Banner
        testID="ticket-offer"
        title={t('ticket.small')}
        message={t('ticket.why', { ticket: amountPerLoan, free: moneyToPlace(buyer, reserve, today) })}
      >
        <Button
          variant="outline"
          size="sm"
          title={t('ticket.take', { ticket })}
          onPress={takeOfferedTicket}
        />
      </Banner>
    )
  );
}
