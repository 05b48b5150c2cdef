export { HoldBanner } from './HoldBanner';
export { MoneyBlockNote, MoneyButton } from './MoneyButton';
export { MoneySheet, type MoneySheetProps } from './MoneySheet';
export { useMoneyAction, type MoneyAction } from './useMoneyAction';
