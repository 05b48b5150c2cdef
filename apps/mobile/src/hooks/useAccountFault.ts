import { useListedBank } from '@lepta/client';
import { accountTail, faultOf, type BankDetails } from '@lepta/domain';
import { commonStrings, defineStrings, useFailureText, useProblemText, useStrings } from '@lepta/ui';
import { useMe } from './useMe';
import { useAccountRefusal } from './useAccountRefusal';

const faultStrings = defineStrings('accountFault', {
  ru: {
    unfit: 'На счёт ••••\u00a0{{tail}} нельзя перевести деньги',
    refused: 'Перевод на счёт ••••\u00a0{{tail}} не\u00a0прошёл',
    refusedHint: '{{reason}}. Укажите другой счёт или, если этот снова работает, сохраните его заново.',
  },
  en: {
    unfit: 'Money cannot be sent to account ••••\u00a0{{tail}}',
    refused: 'The transfer to account ••••\u00a0{{tail}} failed',
    refusedHint: '{{reason}}. Enter another account or, if this one works now, save it again.',
  },
});

export interface AccountFault {
  title: string;
  message: string;
}

/** Why no money can go to the client's saved account, if so. */
export function useAccountFault(saved: BankDetails | null | undefined): AccountFault | null {
  const t = useStrings(faultStrings);
  const common = useStrings(commonStrings);
  const problemText = useProblemText();
  const failureText = useFailureText();
  const { kind } = useMe();
  const refusal = useAccountRefusal();
  const { bank } = useListedBank(saved?.bik ?? '');
  if (!saved) return null;

  const tail = accountTail(saved.account);
  const problem = faultOf(kind, saved);
  const message = bank?.closed ? failureText({ reason: 'bank-closed' }) : problem && problemText(problem);
  if (message) return { title: t('unfit', { tail }), message };
  return (
    refusal && {
      title: t('refused', { tail }),
      message: t('refusedHint', { reason: common(`withdrawalFailure.${refusal}`) }),
    }
  );
}
