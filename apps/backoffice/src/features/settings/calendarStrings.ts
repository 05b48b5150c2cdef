import { defineStrings } from '@lepta/ui';

export const calendarStrings = defineStrings('desk.calendar', {
  ru: {
    title: 'Производственный календарь',
    subtitle: 'Платёж, который выпал на нерабочий день, можно внести в следующий рабочий',
    year: 'Год',
    weekdays: 'Пн Вт Ср Чт Пт Сб Вс',
    dayOff: '{{date}}: нерабочий день',
    howTo: 'Нерабочие дни выделены жирным. Нажмите на любой день после сегодняшнего, чтобы изменить его.',
    readOnly: 'Нерабочие дни выделены жирным. Календарь меняет администратор.',
    unknown:
      'Календарь на {{year}} год ещё не внесён: пока нерабочими считаются выходные и праздники. Отметьте переносы по постановлению правительства и сохраните.',
    save: 'Сохранить {{year}} год',
    discard: 'Сбросить изменения',
    message: 'Сроки оплаты по действующим займам сдвинутся вслед за календарём. Суммы платежей не изменятся.',
    becomeOff: 'Станут нерабочими',
    becomeWorking: 'Станут рабочими',
    done: 'Календарь сохранён',
  },
  en: {
    title: 'Working-day calendar',
    subtitle: 'An installment that falls on a day off can be paid on the next working day',
    year: 'Year',
    weekdays: 'Mo Tu We Th Fr Sa Su',
    dayOff: '{{date}}: day off',
    howTo: 'Days off are in bold. Press any day after today to change it.',
    readOnly: 'Days off are in bold. An admin changes the calendar.',
    unknown:
      'The calendar for {{year}} has not been entered, so only weekends and fixed holidays are off. Mark the days that the government’s decree moves, and save.',
    save: 'Save {{year}}',
    discard: 'Discard changes',
    message: 'The pay-by days of live loans follow the calendar. No installment changes its sum.',
    becomeOff: 'Become days off',
    becomeWorking: 'Become working days',
    done: 'Calendar saved',
  },
});
