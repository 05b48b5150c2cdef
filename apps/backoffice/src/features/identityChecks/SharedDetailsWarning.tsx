import {
  clientsAmong,
  clientsWith,
  passportOf,
  passportsNumbered,
  profileOf,
  profilesWithInn,
  useDocument,
  useList,
} from '@lepta/client';
import { nameOfClient, type User } from '@lepta/domain';
import { Banner, defineStrings, FailureBanner, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { useStaff } from '../../hooks';
import { ClientStatusBadge } from '../clients/ClientStatusBadge';

const strings = defineStrings('desk.sharedDetails', {
  ru: {
    passport: 'Этот паспорт уже указан у другого человека',
    passportHint: 'Номер паспорта совпадает, а ИНН разные. Выясните, чей это паспорт.',
    phone: 'Этот телефон уже указан у другого клиента',
    phoneHint: 'Выясните, кому принадлежит номер.',
  },
  en: {
    passport: 'Another person has given this passport',
    passportHint: 'The passport is the same, and the INN is not. Find out whose passport it is.',
    phone: 'Another client has given this phone',
    phoneHint: 'Find out whose number it is.',
  },
});

/** Names the other people who have a client's passport or phone. Accounts under one personal INN are one person's. */
export function SharedDetailsWarning({ user }: { user: User }): ReactNode {
  const t = useStrings(strings);
  const profile = useDocument(profileOf(user.id));
  const own = useList(profile.data ? profilesWithInn(profile.data.inn) : null);
  const passport = useDocument(useStaff().holds('compliance') ? passportOf(user.id) : null);
  const passports = useList(passport.data ? passportsNumbered(passport.data.passport) : null);
  const holders = {
    passport: useList(passports.data ? clientsAmong(passports.data.map(({ id }) => id)) : null),
    phone: useList(user.phone ? clientsWith(['phone', user.phone]) : null),
  };
  const isAnother = ({ id }: User): boolean => id !== user.id && !!own.data?.every((each) => each.id !== id);

  return (
    <>
      <FailureBanner error={own.error ?? passports.error ?? holders.passport.error ?? holders.phone.error} />
      {(['passport', 'phone'] as const).map((detail) => {
        const others = holders[detail].data?.filter(isAnother) ?? [];
        return (
          others.length > 0 && (
            <Banner
              key={detail}
              tone="warning"
              title={t(detail)}
              message={t(`${detail}Hint`)}
              testID={`shared-${detail}`}
            >
              {others.map((other) => (
                <Row key={other.id} wrap gap={8}>
                  <Link to={['Client', { userId: other.id }]}>{nameOfClient(other)}</Link>
                  <ClientStatusBadge user={other} />
                </Row>
              ))}
            </Banner>
          )
        );
      })}
    </>
  );
}
