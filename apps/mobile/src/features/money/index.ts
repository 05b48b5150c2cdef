export { HoldBanner } from './HoldBanner';
export { MoneyBlockNote, MoneyButton } from './MoneyButton';
export { MoneySheet } from './MoneySheet';
export { useMoneyAction, type MoneyAction } from './useMoneyAction';
