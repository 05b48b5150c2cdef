import { formatIdentifier } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { Linking } from 'react-native';
import { useOperator, useServices } from '@/hooks';
import { authStrings } from './strings';

interface Support {
  title: string;
  caption: string;
  /** Starts a letter or, on a phone with no mail app, copies the address. */
  onPress(): void;
}

/** The way to support, which needs no sign-in. */
export function useSupport(): Support | null {
  const t = useStrings(authStrings);
  const { copyText } = useServices();
  const address = useOperator().data?.supportEmail;
  if (!address) return null;
  return {
    title: t('support'),
    caption: formatIdentifier(address),
    onPress: () => void Linking.openURL(`mailto:${address}`).catch(() => copyText(address)),
  };
}
