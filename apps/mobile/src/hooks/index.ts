export { useServices } from '../runtime';
export { useFormDraft } from './useFormDraft';
export { useLinkedDocument } from './useLinkedDocument';
export { useMe } from './useMe';
export { useMoneyAction, type MoneyAction } from './useMoneyAction';
export { useNow, useToday } from './useNow';
export { useOpenTab } from './useOpenTab';
export { useOperator } from './useOperator';
export { useWallet } from './useWallet';
