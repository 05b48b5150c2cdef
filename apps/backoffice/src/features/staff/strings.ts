import { defineStrings } from '@lepta/ui';

export const staffStrings = defineStrings('desk.staff', {
  ru: {
    subtitle: 'Новые права утверждает второй администратор, а отзываются они сразу',
    onlyAdmin: {
      title: 'Вы единственный администратор',
      add: 'Сначала добавьте второго: он будет утверждать остальных сотрудников.',
      restore:
        'Новых сотрудников и роли некому утвердить. Второго администратора может назначить тот, кто развёртывает платформу.',
    },
    closeClientAccount: 'Закрыть аккаунт этого клиента',
    team: 'Команда',
    name: 'Имя',
    you: '{{name}} (вы)',
    identifier: 'Почта или телефон',
    identifierHint: 'Сюда будут приходить коды для входа. Аккаунт клиента не подойдёт.',
    roles: 'Роли',
    since: 'Добавлен',
    actions: 'Действия',
    revoked: 'Доступ отозван',
    add: 'Добавить сотрудника',
    addConfirm: 'Добавить',
    added: 'Сотрудник добавлен',
    change: 'Изменить роли',
    changeHint:
      'С новой ролью всё изменение ждёт второго администратора. Снятие роли завершает сеансы сотрудника. Снимите все, чтобы отозвать доступ.',
    changed: 'Роли изменены',
    rights: 'Что может каждая роль',
    may: {
      admin: 'Всё, что и остальные роли, а также сотрудники, данные оператора, тариф и календарь',
      compliance:
        'Анкеты и паспорта, квалификация, заморозка, смена входа, налоговый статус, реестр договоров, журнал действий',
      credit: 'Заявки, условия и публикация займов, реструктуризация, списание пеней, дефолты и взыскание',
      treasury: 'Платежи, выписки, выплаты, налог, сверка, проверка учёта, отчёты и реквизиты оператора',
    },
  },
  en: {
    subtitle: 'A second admin approves new rights. Revoking them takes effect at once',
    onlyAdmin: {
      title: 'You are the only admin',
      add: 'Add a second one first: they will approve every other member.',
      restore:
        'Nobody can approve new members or roles. Whoever deploys the platform can appoint a second admin.',
    },
    closeClientAccount: 'Close this client’s account',
    team: 'Team',
    name: 'Name',
    you: '{{name}} (you)',
    identifier: 'E-mail or phone',
    identifierHint: 'Sign-in codes go here. It cannot be a client’s.',
    roles: 'Roles',
    since: 'Added',
    actions: 'Actions',
    revoked: 'Access revoked',
    add: 'Add a member',
    addConfirm: 'Add',
    added: 'Member added',
    change: 'Change roles',
    changeHint:
      'With a new role, the whole change waits for a second admin. Losing a role signs the member out. Clear them all to revoke access.',
    changed: 'Roles changed',
    rights: 'What each role may do',
    may: {
      admin: 'All that the other roles do, and staff, the operator’s details, the tariff and the calendar',
      compliance:
        'Identity checks and passports, qualifications, freezing, changing a sign-in, tax residency, the register of contracts, the audit trail',
      credit: 'Applications, terms and publishing, restructurings, waivers, defaults and collection',
      treasury:
        'Payments, statements, payouts, tax, reconciliation, the audit of the books, reports and the operator’s bank details',
    },
  },
});
