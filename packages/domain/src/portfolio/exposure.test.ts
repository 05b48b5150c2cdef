import { expect, it } from 'vitest';
import { emptyWallet } from '../wallet/model';
import { exposureTo, largestExposures } from './exposure';

const wallet = {
  ...emptyWallet('anna'),
  reserved: 450,
  reservedByBusiness: { mill: 300, forge: 150, gone: 0 },
};
const totals = {
  principalByBusiness: { bakery: 350, mill: 200, repaid: 0 },
  groups: { active: { principal: 200 }, default: { principal: 350 }, repaid: { count: 1 } },
};

it('ranks borrowers by principal and reservations together, and leaves out those with neither', () => {
  expect(largestExposures(wallet, totals, 5)).toEqual([
    { businessId: 'mill', principal: 200, reserved: 300, total: 500, share: 50 },
    { businessId: 'bakery', principal: 350, reserved: 0, total: 350, share: 35 },
    { businessId: 'forge', principal: 0, reserved: 150, total: 150, share: 15 },
  ]);
  expect(largestExposures(wallet, totals, 1)).toMatchObject([{ businessId: 'mill' }]);
});

it('is nothing for a newcomer', () => {
  expect(exposureTo(emptyWallet('anna'), {}, 'mill')).toMatchObject({ total: 0, share: 0 });
});
