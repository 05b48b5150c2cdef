export { useMoneyBlock } from '../features/money/useMoneyBlock';
export { useServices } from '../runtime';
export { useFormDraft } from './useFormDraft';
export { useMe } from './useMe';
export { useMoneyAction, type MoneyAction } from './useMoneyAction';
export { useNow } from './useNow';
export { useOpenTab } from './useOpenTab';
export { useOperator } from './useOperator';
export { useWallet } from './useWallet';
