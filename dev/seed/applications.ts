import { acceptTerms, offerTerms } from '../driver/loans';
import type { Client } from '../driver/people';
import { APPLYING, type Business } from './businesses';
import { pause, type Cast } from './cast';
import { apply, borrowerOf } from './fundraising';

async function discuss(cast: Cast, borrower: Client, loanId: string): Promise<void> {
  const { platform, credit } = cast;
  const { questionId } = await platform.call(credit, 'askBorrower', {
    loanId,
    question: 'Выручка по выпискам заметно ниже заявленной. У компании есть другие счета?',
  });
  pause(cast, 2);
  await platform.call(borrower, 'answerQuestion', {
    loanId,
    questionId,
    answer: 'Да, розничная выручка приходит на счёт в другом банке. Выписку добавим на этой неделе.',
  });
  pause(cast, 1);
  await platform.call(credit, 'askBorrower', {
    loanId,
    question: 'Когда заканчивается кредит в Демобанке и что по нему заложено?',
  });
  await platform.call(credit, 'saveMemo', {
    loanId,
    memo: 'Обороты ровные, налоги платят каждый месяц. На запрошенную сумму покрытия не хватает.\nЕсли второй счёт не подтвердится, предложить 1,5 млн ₽ на 36 месяцев.',
  });
}

/** Leaves an application at each stage. */
export async function applications(cast: Cast): Promise<void> {
  const { platform, credit } = cast;
  for (const [stage, business] of Object.entries<Business>(APPLYING)) {
    const borrower = await borrowerOf(cast, business);
    if (stage === 'draft') continue;
    const loanId = await apply(cast, business);
    pause(cast, 2);
    if (stage === 'review') await discuss(cast, borrower, loanId);
    if (stage === 'withdrawn') await platform.call(borrower, 'withdrawApplication', { loanId });
    if (stage === 'rejected')
      await platform.call(credit, 'rejectApplication', {
        loanId,
        cause: 'Выручка не покрывает платежи по займу.',
      });
    if (stage === 'offered' || stage === 'accepted')
      await offerTerms(platform, credit, loanId, business.loan);
    if (stage === 'accepted') await acceptTerms(platform, borrower, loanId);
  }
}
