import {
  isAdult,
  isEmail,
  proprietorFault,
  proprietorName,
  refuse,
  searchKeysOf,
  type Company,
  type Problem,
} from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { networkOf } from '../core/commands/network';
import { perDay, requireTurn } from '../core/commands/rateLimit';
import { openDraft } from '../loans/draft';
import { recordConsent } from '../papers/consents';

/** Staff read every one, and anyone can open accounts. */
const CHECKS_A_DAY = { byClient: 5, byAddress: 100 };

const invalid = (field: string, problem: Problem): never =>
  refuse({ reason: 'invalid-input', field, problem });

export const submitKyc: Handler<'submitKyc'> = async (work, input, { id, address }) => {
  const { role, kycStatus, identifier } = await work.need('users', id);
  const { fullName, birthDate, inn, taxResident } = input;
  if (!role) refuse({ reason: 'forbidden' });
  if (kycStatus === 'pending' || kycStatus === 'approved') refuse({ reason: 'identity-already-sent' });
  if (!isAdult(birthDate, work.today)) invalid('birthDate', 'under-age');
  const kind = input.company?.kind ?? 'person';
  const fault = kind === 'proprietor' && proprietorFault(role, input);
  if (fault) invalid(...fault);
  const ceilings = [
    perDay(work, 'identity-checks', id, CHECKS_A_DAY.byClient),
    perDay(work, 'identity-checks-address', networkOf(address), CHECKS_A_DAY.byAddress),
  ];
  await requireTurn(work, ceilings, 'too-many-identity-checks');

  const company: Company | null = input.company
    ? {
        id,
        ownerUserId: id,
        name: input.company.name,
        inn: input.company.inn,
        ogrn: input.company.ogrn,
        ...(kind === 'proprietor' && { name: proprietorName(fullName), nameConsentAt: work.now }),
      }
    : null;
  if (role === 'borrower')
    openDraft(
      work,
      company ?? invalid('company', 'required'),
      input.requestedAmount ?? invalid('requestedAmount', 'required'),
    );
  if (company) work.set('companies', company);
  else if (kycStatus === 'rejected') work.delete('companies', id);

  // The contact that signs the client in has been verified, so the form cannot replace it.
  const contacts = {
    phone: isEmail(identifier) ? input.phone : identifier,
    email: isEmail(identifier) ? identifier : input.email,
  };
  work.set('passports', { id, passport: input.passport });
  work.set('profiles', {
    id,
    userId: id,
    fullName,
    birthDate,
    inn,
    ...(kind === 'person' && typeof taxResident === 'boolean' && { taxResident }),
    bankBik: null,
    bankAccount: null,
    bankName: null,
    bankCorrAccount: null,
    bankAccountChangedAt: null,
    searchKeys: searchKeysOf({ fullName, inn, ...contacts }, company),
  });
  work.update('users', id, {
    ...contacts,
    displayName: company?.name ?? fullName,
    kind,
    kycStatus: 'pending',
    kycRejectReason: null,
    kycSubmittedAt: work.now,
  });
  await recordConsent(work, id, ['personalData', 'rules', 'risks']);
  return null;
};
