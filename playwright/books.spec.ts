import { DAY, rubles } from '@lepta/domain';
import { addInvestor, addStaff } from '../dev/driver/people';
import { arrangeIssuedLoan } from '../test/support/servicing';
import { carryOut } from './support/actions';
import { expect, test } from './support/test';

test('a treasurer finds a wrong summary from the Overview, and rebuilds it', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  const investor = await addInvestor(platform, admin);
  await arrangeIssuedLoan(platform, admin, [[investor, rubles(5_000)]]);
  await platform.store.guarded((work) =>
    work.update('summaries', investor.id, { groups: { active: { count: 1, principal: rubles(500) } } }),
  );
  platform.now += DAY;
  await platform.sweep('auditNightly');

  const desk = await backoffice(await addStaff(platform, ['treasury']));
  await desk.getByRole('button', { name: /Differences found/ }).click();
  const finding = desk.getByTestId('finding');
  await expect(finding).toContainText(/The summary does not match.*500\s₽on record5\s000\s₽should be/);
  await expect(finding.getByRole('link')).toHaveAttribute('href', `/clients/${investor.id}`);

  await carryOut(desk, 'Rebuild the summary');
  await platform.backend.finishJobs();
  await expect(desk.getByTestId('verdict')).toContainText('No differences');
  await expect(finding).toBeHidden();
});
