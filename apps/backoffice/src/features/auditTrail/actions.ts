import type { CommandName, Language } from '@lepta/domain';

export type Wording = Record<Language, string>;

/** Commands of earlier releases, which old entries name. */
export const RETIRED: Record<string, Wording> = {
  approvePayment: { ru: 'Крупный платёж утверждён', en: 'Large payment approved' },
  declinePayment: { ru: 'Крупный платёж отклонён', en: 'Large payment declined' },
  approveBatch: { ru: 'Реестр выплат утверждён', en: 'Batch approved' },
  declineBatch: { ru: 'Реестр выплат отклонён', en: 'Batch declined' },
  approveBankDetails: { ru: 'Реквизиты утверждены', en: 'Bank details approved' },
  declineBankDetails: { ru: 'Реквизиты отклонены', en: 'Bank details declined' },
};

/** What each staff command is called in the audit trail. */
export const ACTIONS: Record<string, Wording> = {
  approveKyc: { ru: 'Анкета одобрена', en: 'Identity check approved' },
  rejectKyc: { ru: 'Анкета отклонена', en: 'Identity check rejected' },
  approveQualification: { ru: 'Квалификация присвоена', en: 'Qualified status granted' },
  rejectQualification: { ru: 'В квалификации отказано', en: 'Qualified status refused' },
  setTaxResidency: { ru: 'Установлен налоговый статус', en: 'Tax status set' },
  freezeClient: { ru: 'Аккаунт заморожен', en: 'Account frozen' },
  unfreezeClient: { ru: 'Аккаунт разморожен', en: 'Account unfrozen' },
  changeIdentifier: { ru: 'Вход клиента изменён', en: 'Sign-in changed' },

  askBorrower: { ru: 'Задан вопрос заёмщику', en: 'Borrower asked a question' },
  saveMemo: { ru: 'Сохранена служебная записка', en: 'Credit memo saved' },
  offerTerms: { ru: 'Условия предложены', en: 'Terms offered' },
  rejectApplication: { ru: 'Заявка отклонена', en: 'Application rejected' },
  publishLoan: { ru: 'Заём опубликован', en: 'Loan published' },
  stopFundraising: { ru: 'Сбор остановлен', en: 'Fundraising stopped' },
  orderLoanPayout: { ru: 'Выплата заёмщику заказана', en: 'Loan payout ordered' },
  cancelFundedLoan: { ru: 'Собранный заём отменён', en: 'Funded loan cancelled' },
  postDefault: { ru: 'Объявлен дефолт', en: 'Default posted' },
  addCollectionNote: { ru: 'Инвесторам сообщено о взыскании', en: 'Update to holders posted' },
  logCall: { ru: 'Записан звонок заёмщику', en: 'Call to a borrower logged' },
  addPrivateNote: { ru: 'Добавлена служебная заметка', en: 'Private note added' },
  takeCase: { ru: 'Взыскание взято в работу', en: 'Collection case taken' },
  releaseCase: { ru: 'Ответственный за взыскание снят', en: 'Collection case released' },
  printDemand: { ru: 'Сформировано требование', en: 'Demand printed' },
  exportLenders: { ru: 'Выгружен реестр займодавцев', en: 'Register of lenders exported' },
  readContracts: { ru: 'Просмотрен реестр договоров', en: 'Register of contracts read' },
  endCollection: { ru: 'Взыскание прекращено', en: 'Collection ended' },
  returnExcess: { ru: 'Заказан возврат переплаты', en: 'Excess returned' },
  proposeRestructuring: { ru: 'Предложена реструктуризация', en: 'Restructuring proposed' },
  declineRestructuring: { ru: 'В реструктуризации отказано', en: 'Restructuring declined' },
  waiveLateCharge: { ru: 'Предложено списать пени', en: 'Late charge waiver proposed' },

  approveProposal: { ru: 'Утверждение предложения', en: 'Approval of a proposal' },
  declineProposal: { ru: 'Предложение отклонено или отозвано', en: 'Proposal declined or taken back' },

  recordPayment: { ru: 'Платёж введён вручную', en: 'Payment entered by hand' },
  assignPayment: { ru: 'Невыясненный платёж зачислен', en: 'Unmatched payment assigned' },
  returnPayment: { ru: 'Заказан возврат платежа', en: 'Payment returned' },
  reversePayment: { ru: 'Платёж сторнирован', en: 'Payment reversed' },
  loadDirectory: { ru: 'Справочник БИК загружен', en: 'BIK directory loaded' },
  uploadStatement: { ru: 'Выписка загружена', en: 'Statement uploaded' },
  confirmStatement: { ru: 'Выписка проведена', en: 'Statement imported' },
  discardStatement: { ru: 'Выписка удалена', en: 'Statement discarded' },
  ...RETIRED,
  payClosedWallet: { ru: 'Выплата из закрытого кошелька', en: 'Closed wallet paid out' },
  createBatch: { ru: 'Реестр выплат собран', en: 'Batch created' },
  exportBatch: { ru: 'Реестр выплат выгружен', en: 'Batch exported' },
  settlePayout: { ru: 'Выплата исполнена', en: 'Payout settled' },
  failPayout: { ru: 'Выплата отклонена', en: 'Payout failed' },
  reconcile: { ru: 'Сверка выполнена', en: 'Reconciliation run' },
  rebuildSummary: { ru: 'Сводка инвестора пересчитана', en: 'Investor’s summary rebuilt' },
  auditAgain: { ru: 'Учёт проверен повторно', en: 'Books audited again' },

  addStaff: { ru: 'Сотрудник добавлен', en: 'Member of staff added' },
  setStaffRoles: { ru: 'Роли изменены', en: 'Roles changed' },
  saveOperator: { ru: 'Данные оператора изменены', en: 'Operator’s details changed' },
  saveTariff: { ru: 'Тариф изменён', en: 'Tariff changed' },
  retrySetAside: { ru: 'Повтор отложенных записей', en: 'Items set aside retried' },
  saveCalendarYear: { ru: 'Календарь изменён', en: 'Calendar changed' },
  proposeBankDetails: { ru: 'Реквизиты предложены', en: 'Bank details proposed' },
  proposeFeeAccount: { ru: 'Собственный счёт оператора предложен', en: 'Operator’s own account proposed' },
  payOutFees: { ru: 'Вывод комиссий заказан', en: 'Payout of fees ordered' },
} satisfies Partial<Record<CommandName, Wording>>;
