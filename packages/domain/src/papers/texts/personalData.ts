import type { LegalWording } from '../model';

export const personalData: LegalWording = {
  ru: {
    title: 'Согласие на обработку персональных данных',
    clauses: [
      [
        'Какие данные',
        'Я разрешаю оператору платформы обрабатывать мои фамилию, имя и отчество, дату рождения, серию и номер паспорта, ИНН, телефон, адрес электронной почты, банковские реквизиты и сведения о моих операциях.',
      ],
      [
        'Для чего',
        'Чтобы проверить мою личность, заключать и исполнять договоры, проводить расчёты, присылать коды и уведомления и выполнять требования закона. Для рекламы данные не используются.',
      ],
      [
        'Что с ними делают',
        'Оператор собирает, записывает, хранит, уточняет, использует, блокирует и удаляет данные. Он передаёт их банку для расчётов, службам доставки сообщений и государственным органам, когда этого требует закон, а для взыскания долга по моим договорам — судам, приставам и представителям оператора.',
      ],
      [
        'Срок и отзыв',
        'Согласие действует, пока открыт мой аккаунт. Я могу отозвать его, закрыв аккаунт или написав оператору. Сведения о проверке личности, договорах и операциях после этого хранятся столько, сколько требует закон.',
      ],
    ],
  },
  en: {
    title: 'Consent to process personal data',
    clauses: [
      [
        'Which data',
        'I allow the platform’s operator to process my full name, date of birth, passport series and number, tax ID, phone, e-mail address, bank details and the records of my transactions.',
      ],
      [
        'What for',
        'To check my identity, make and perform contracts, settle payments, send codes and notices, and meet the law’s demands. The data is not used for advertising.',
      ],
      [
        'What is done with it',
        'The operator collects, records, stores, corrects, uses, blocks and deletes the data. It passes it to its bank for payments, to message delivery services, to state bodies where the law requires and, to collect a debt under my contracts, to courts, bailiffs and the operator’s agents.',
      ],
      [
        'Term and withdrawal',
        'This consent lasts while my account is open. I may withdraw it by closing the account or writing to the operator. Records of the identity check, contracts and transactions are then kept for as long as the law requires.',
      ],
    ],
  },
};
