import type { Kopecks } from '@lepta/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../i18n/i18n';
import { Text, type TextProps } from '../primitives/Text';

interface AmountProps extends Omit<TextProps, 'children'> {
  value: Kopecks;
  /** Marks money that came in with a plus and the success colour. */
  signed?: boolean;
}

/** A sum of the user's own money. */
export function Amount({ value, signed, style, ...props }: AmountProps): ReactNode {
  const { money, signedMoney } = useFormat();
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
