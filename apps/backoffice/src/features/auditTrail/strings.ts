import { defineStrings } from '@lepta/ui';

export const auditStrings = defineStrings('desk.auditTrail', {
  ru: {
    subtitle: 'Кто, что и когда сделал. Записи нельзя изменить или удалить.',
    open: 'Действия сотрудников',
    action: 'Действие',
    who: 'Сотрудник',
    when: 'Время (МСК)',
    about: 'Объект',
    balanceOn: 'Остаток на {{date, day}}',
    ids: 'Идентификаторы',
    details: 'Подробности',
    from: 'С даты',
    to: 'По дату',
    datePattern: 'ДД.ММ.ГГГГ',
    oneSubject: 'Только по одному объекту',
  },
  en: {
    subtitle: 'Who did what, and when. Entries cannot be changed or deleted.',
    open: 'Staff actions',
    action: 'Action',
    who: 'Member of staff',
    when: 'Time (Moscow)',
    about: 'About',
    balanceOn: 'Balance on {{date, day}}',
    ids: 'Record ids',
    details: 'Details',
    from: 'From',
    to: 'To',
    datePattern: 'DD.MM.YYYY',
    oneSubject: 'About one record only',
  },
});
