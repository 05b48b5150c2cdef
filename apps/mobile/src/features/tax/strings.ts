import { defineStrings } from '@lepta/ui';

export const taxStrings = defineStrings('tax', {
  ru: {
    title: 'Налог',
    year: 'Год',
    withheldIn: 'Удержано НДФЛ за {{year}} год',
    atRate: '{{status}} · ставка {{rate}}',
    gross: 'Облагаемый доход',
    net: 'После удержания',
    due: 'Налог за год',
    owed: {
      title: 'Налог удержан не полностью',
      label: 'Осталось удержать',
      hint: 'Эту сумму нельзя вывести или вложить. Спишем её при выводе или после {{date, day}}, а если денег не хватит — из следующих поступлений.',
    },
    excess: {
      title: 'Удержано больше, чем нужно',
      label: 'Переплата',
      hint: 'Она уже входит в доступные деньги. В истории возврат появится при выводе или после {{date, day}}.',
    },
    unwithheld: {
      title: 'Налог удержан не полностью',
      label: 'Не удержано',
      hint: 'К концу года в кошельке не хватило денег. Эту сумму нужно заплатить самостоятельно, по уведомлению налоговой.',
    },
    certificate: {
      title: 'Справка за {{year}} год',
      hint: 'Доход и налог по каждому заёмщику, а также продажи на рынке — для вашей декларации.',
      since: 'Налог удерживается с {{date, day}}, более ранний доход указан отдельно.',
      until: 'После {{date, day}} налог не удерживается, такой доход указан отдельно.',
    },
    status: {
      is: {
        true: 'Вы налоговый резидент РФ. Если в {{year}} году проведёте в России меньше 183 дней, измените статус.',
        false: 'Вы нерезидент. Если в {{year}} году проведёте в России 183 дня или больше, измените статус.',
      },
      fixed:
        'По данным платформы, в {{year}} году вы нерезидент. Если это не так, напишите в поддержку и приложите документы о днях в России.',
      change: 'Изменить статус',
      ask: { true: 'Вы резидент РФ?', false: 'Вы нерезидент?' },
      means: {
        true: 'Резидент проводит в России не меньше 183 дней в году. Налог пересчитаем за весь {{year}} год, лишнее вернём.',
        false:
          'Нерезидент проводит в России меньше 183 дней в году. Налог пересчитаем за весь {{year}} год, разницу удержим из кошелька. Чтобы вернуть статус резидента, могут понадобиться документы.',
      },
      confirm: { true: 'Да, я резидент', false: 'Да, я нерезидент' },
    },
    rules: {
      title: 'Как считается налог',
      withheld:
        'Мы удерживаем НДФЛ с процентов и пеней при каждой выплате. Дважды в месяц и перед выводом уточняем его: считаем с начала года и округляем до рубля.',
      sales:
        'С продаж на рынке налог не удерживается: их вы декларируете сами. Потери от дефолтов и комиссии налог не уменьшают.',
      above: 'С части дохода свыше {{amount}}',
    },
    company: {
      title: 'Компания платит налоги сама',
      hint: 'Из её дохода ничего не удерживается. Справка о доходах — в разделе «Документы».',
    },
  },
  en: {
    title: 'Tax',
    year: 'Year',
    withheldIn: 'Income tax withheld in {{year}}',
    atRate: '{{status}} · rate {{rate}}',
    gross: 'Taxable income',
    net: 'After withholding',
    due: 'The year’s tax',
    owed: {
      title: 'Not all tax is withheld yet',
      label: 'Still to withhold',
      hint: 'This sum cannot be withdrawn or invested. It is taken when you withdraw or after {{date, day}}, and from later credits if the wallet is short.',
    },
    excess: {
      title: 'Too much has been withheld',
      label: 'Excess',
      hint: 'It already counts as available. History shows its return when you withdraw or after {{date, day}}.',
    },
    unwithheld: {
      title: 'Not all tax was withheld',
      label: 'Not withheld',
      hint: 'The wallet was short when the year ended. You pay this sum yourself, on the tax service’s notice.',
    },
    certificate: {
      title: 'Certificate for {{year}}',
      hint: 'Income and tax by borrower, and market sales for your own return.',
      since: 'Tax is withheld from {{date, day}}, and earlier income is listed apart.',
      until: 'No tax is withheld after {{date, day}}, and such income is listed apart.',
    },
    status: {
      is: {
        true: 'You are a Russian tax resident. If you spend under 183 days of {{year}} in Russia, change your status.',
        false:
          'You are a non-resident. If you spend 183 days or more of {{year}} in Russia, change your status.',
      },
      fixed:
        'The platform has recorded you as a non-resident for {{year}}. If that is wrong, write to support with proof of your days in Russia.',
      change: 'Change status',
      ask: { true: 'Are you a Russian resident?', false: 'Are you a non-resident?' },
      means: {
        true: 'A resident spends at least 183 days a year in Russia. Tax is recalculated for all of {{year}}, and any excess is returned.',
        false:
          'A non-resident spends under 183 days a year in Russia. Tax is recalculated for all of {{year}}, and the difference comes out of your wallet. Changing back may take proof.',
      },
      confirm: { true: 'Yes, I am a resident', false: 'Yes, I am a non-resident' },
    },
    rules: {
      title: 'How tax is worked out',
      withheld:
        'Income tax is withheld from interest and late charges at each repayment. Twice a month and before a withdrawal it is settled: worked out for the year so far, and rounded to a ruble.',
      sales:
        'Nothing is withheld on market sales: you declare them yourself. Default losses and fees do not lower the tax.',
      above: 'On the part above {{amount}}',
    },
    company: {
      title: 'A company pays its own taxes',
      hint: 'Nothing is withheld from its income. Its income statement is under Documents.',
    },
  },
});
