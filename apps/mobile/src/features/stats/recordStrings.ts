import { defineStrings } from '@lepta/ui';

export const recordStrings = defineStrings('statsRecord', {
  ru: {
    title: 'Статистика',
    loans_one: '{{count, number}} заём',
    loans_few: '{{count, number}} займа',
    loans_many: '{{count, number}} займов',
    outOf_one: '{{part, number}} из {{count, number}} займа',
    outOf_few: '{{part, number}} из {{count, number}} займов',
    outOf_many: '{{part, number}} из {{count, number}} займов',
    over_one: 'по {{count, number}} займу',
    over_few: 'по {{count, number}} займам',
    over_many: 'по {{count, number}} займам',
    pending: {
      title: 'Подробности ещё считаются',
      hint: 'Дефолты по возрасту займов и итоги по рейтингам появятся после обновления.',
    },
    readAt: 'Дефолты по возрасту и итоги по рейтингам — по данным на {{at, dateTime}} мск.',
    shares: {
      title: 'Что стало с займами',
      subtitle: 'Доли от суммы, выданной за год',
      closed_one: '{{count, number}} заём закрыт',
      closed_few: '{{count, number}} займа закрыто',
      closed_many: '{{count, number}} займов закрыто',
    },
    byAge: {
      title: 'Дефолты по возрасту займов',
      subtitle: 'Какая доля выданного ушла в дефолт за одинаковое время',
      none: 'появятся через три месяца после первой выдачи',
      chart: 'Дефолты по числу месяцев с выдачи',
      unit: 'месяцев с выдачи',
      after_one: 'Через {{count}} месяц после выдачи',
      after_few: 'Через {{count}} месяца после выдачи',
      after_many: 'Через {{count}} месяцев после выдачи',
      notReached: 'займов такого возраста нет',
      overdue: 'просрочка сейчас {{share}}',
    },
    rating: {
      title: 'Итоги по рейтингам',
      subtitle: 'За всё время. Доли считаются по суммам',
      picker: 'Макрорейтинг',
      noDefaults: 'дефолтов не было',
      tooEarly: 'судить ещё рано',
      lentAt: '{{loans}} под\u00a0{{rate}}',
      none: 'Займов с таким рейтингом ещё не выдавали.',
      afterLosses:
        'После потерь — это проценты минус потери, в годовых до налога. Считаем только займы старше года или с истёкшим сроком.',
      young: 'Эти займы ещё молодые: доля дефолтов может вырасти.',
    },
    similar: { title: 'Итоги рейтинга {{rating}}', subtitle: 'Все займы {{grades}} в Лепте' },
    figure: {
      rate: 'Средняя ставка',
      defaulted: 'Ушло в дефолт',
      overdue: 'В просрочке',
      recovered: 'Взыскано после дефолта',
      afterLosses: 'Осталось после потерь',
    },
    about: {
      restructured:
        'Остаток долга по реструктурированным займам, которые сейчас платят в срок. Если такой заём просрочен или в дефолте, он учтён там.',
      byAge:
        'Так годы можно сравнить на равных. Для каждого возраста берём только займы, которые его достигли, поэтому линия может и снижаться. Она идёт до возраста, которого достигла половина займов года. Дефолт учтён, даже если долг потом вернули.',
      defaulted:
        'Остаток основного долга на день дефолта, как доля всего выданного. Взыскание её не уменьшает.',
      recovered: 'Какую часть основного долга, ушедшего в дефолт, уже удалось вернуть.',
      afterLosses:
        'Полученные проценты минус потери, в годовых на вложенные деньги, без пеней и до налога. Потери — это невзысканный долг в дефолте и половина долга с просрочкой больше 30 дней. Заём, выплаченный в срок, даёт ровно свою ставку. Займы моложе года не учитываем, пока не истёк их срок: проценты по ним уже идут, а потери ещё впереди.',
    },
  },
  en: {
    title: 'Statistics',
    loans_one: '{{count, number}} loan',
    loans_other: '{{count, number}} loans',
    outOf_one: '{{part, number}} of {{count, number}} loan',
    outOf_other: '{{part, number}} of {{count, number}} loans',
    over_one: 'across {{count, number}} loan',
    over_other: 'across {{count, number}} loans',
    pending: {
      title: 'The details are being calculated',
      hint: 'Defaults by loan age and results by rating will appear with an update.',
    },
    readAt: 'Defaults by age and results by rating are as of {{at, dateTime}} Moscow time.',
    shares: {
      title: 'What became of the loans',
      subtitle: 'Shares of the sum lent in a year',
      closed_one: '{{count, number}} loan closed',
      closed_other: '{{count, number}} loans closed',
    },
    byAge: {
      title: 'Defaults by loan age',
      subtitle: 'The share of what was lent that defaulted within the same time',
      none: 'appear three months after the first loan',
      chart: 'Defaults by months since issue',
      unit: 'months since issue',
      after_one: '{{count}} month after issue',
      after_other: '{{count}} months after issue',
      notReached: 'no loans are that old',
      overdue: 'overdue now {{share}}',
    },
    rating: {
      title: 'Results by rating',
      subtitle: 'For all time. Shares are by amount',
      picker: 'Macro rating',
      noDefaults: 'no defaults so far',
      tooEarly: 'too early to tell',
      lentAt: '{{loans}} at\u00a0{{rate}}',
      none: 'No loan with this rating has been issued yet.',
      afterLosses:
        'Left after losses is interest less losses, a year, before tax. Only loans that are a year old or past their term count.',
      young: 'These loans are still young: the default rate may grow.',
    },
    similar: { title: 'The record of rating {{rating}}', subtitle: 'All {{grades}} loans on Lepta' },
    figure: {
      rate: 'Average rate',
      defaulted: 'Defaulted',
      overdue: 'Overdue',
      recovered: 'Recovered after default',
      afterLosses: 'Left after losses',
    },
    about: {
      restructured:
        'The principal left on restructured loans that now pay on time. One that is overdue or in default counts there instead.',
      byAge:
        'This compares years on equal terms. Each age takes only the loans that have reached it, so a line can also fall. It runs to the age that half of the year’s loans have reached. A default counts even if the debt was later recovered.',
      defaulted:
        'The principal left on the day of default, as a share of all that was lent. A recovery does not lower it.',
      recovered: 'The part of the defaulted principal that has come back so far.',
      afterLosses:
        'Interest received less losses, a year on the money invested, without late charges and before tax. Losses are unrecovered principal in default and half of the principal over 30 days overdue. A loan paid on time leaves exactly its rate. Loans under a year old do not count until their term ends: they already pay interest, while their losses are still ahead.',
    },
  },
});
