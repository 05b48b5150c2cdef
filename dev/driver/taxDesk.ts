import type { Payee } from '@lepta/domain';
import { callSeconded } from './approvals';
import { companyInn } from './fictional';
import type { Actor, Platform } from './platform';

export const FICTIONAL_TREASURY: Required<Payee> = {
  name: 'Казначейство Примерной области (налоговая служба)',
  inn: companyInn(99_999),
  kpp: '770001001',
  bik: '019999102',
  bankName: 'ОТДЕЛЕНИЕ ПРИМЕРНОЕ БАНКА РОССИИ//УФК по Примерной области',
  corrAccount: '40102810345370000055',
  account: '03100643000000015500',
};

export async function setUpTreasury(platform: Platform, staff: Actor): Promise<void> {
  await callSeconded(platform, staff, 'proposeTreasury', FICTIONAL_TREASURY);
}
