import { NBSP, type Kopecks } from '@lepta/domain';
import { createContext, use, type ReactNode } from 'react';
import type { Format } from '../format/formats';
import { useFormat } from '../i18n/i18n';
import { Text, type TextProps } from '../primitives/Text';

export const BalancesHiddenContext = createContext(false);

const masked = (): string => `••••${NBSP}₽`;

/** `useFormat` for the user's own money, which is masked while balances are hidden. */
export function usePrivateFormat(): Format {
  const format = useFormat();
  return use(BalancesHiddenContext)
    ? { ...format, money: masked, signedMoney: masked, compactMoney: masked }
    : format;
}

interface AmountProps extends Omit<TextProps, 'children'> {
  value: Kopecks;
  /** Marks money that came in with a plus and the success colour. */
  signed?: boolean;
}

/** A sum of the user's own money. */
export function Amount({ value, signed, style, ...props }: AmountProps): ReactNode {
  const { money, signedMoney } = usePrivateFormat();
  return (
    <Text
      variant="label"
      color={signed && value > 0 ? 'success' : 'text'}
      {...props}
      style={[{ flexShrink: 0 }, style]}
    >
      {signed ? signedMoney(value) : money(value)}
    </Text>
  );
}
