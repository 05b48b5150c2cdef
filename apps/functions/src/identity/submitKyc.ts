import { isAdult, isEmail, refuse, searchKeysOf, type Company, type Problem } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { openDraft } from '../loans/draft';
import { recordConsent } from '../papers/consents';

const invalid = (field: string, problem: Problem): never =>
  refuse({ reason: 'invalid-input', field, problem });

export const submitKyc: Handler<'submitKyc'> = async (work, input, { id }) => {
  const { role, kycStatus, identifier } = await work.need('users', id);
  const { fullName, birthDate, inn } = input;
  if (!role) refuse({ reason: 'forbidden' });
  if (kycStatus === 'pending' || kycStatus === 'approved') refuse({ reason: 'identity-already-sent' });
  if (!isAdult(birthDate, work.today)) invalid('birthDate', 'under-age');

  const company: Company | null = input.company ? { ...input.company, id, ownerUserId: id } : null;
  if (role === 'borrower')
    openDraft(
      work,
      company ?? invalid('company', 'required'),
      input.requestedAmount ?? invalid('requestedAmount', 'required'),
    );
  if (company) work.set('companies', company);
  else if (kycStatus === 'rejected') work.delete('companies', id);

  work.set('passports', { id, passport: input.passport });
  work.set('profiles', {
    id,
    userId: id,
    fullName,
    birthDate,
    inn,
    bankBik: null,
    bankAccount: null,
    bankName: null,
    bankCorrAccount: null,
    bankAccountChangedAt: null,
    searchKeys: searchKeysOf(input, company),
  });
  work.update('users', id, {
    // The contact that signs the client in has been verified, so the form cannot replace it.
    phone: isEmail(identifier) ? input.phone : identifier,
    email: isEmail(identifier) ? identifier : input.email,
    displayName: company?.name ?? fullName,
    kind: company ? 'company' : 'person',
    kycStatus: 'pending',
    kycRejectReason: null,
    kycSubmittedAt: work.now,
  });
  await recordConsent(work, id, ['personalData', 'rules', 'risks']);
  return null;
};
