import { useConnection } from '@lepta/client';
import { Banner, Heading, Row, Stack, useStrings } from '@lepta/ui';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRoomFor } from '../hooks/useRoomFor';
import type { Routes } from '../navigation/routes';
import { shellStrings } from '../navigation/strings';
import { FailedReadsBanner } from './FailedReadsBanner';
import { partStrings } from './strings';

interface PageProps {
  /** The desk's name, unless given. */
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps): ReactNode {
  const t = useStrings(partStrings);
  const shell = useStrings(shellStrings);
  const { name } = useRoute<RouteProp<Routes>>();
  const online = useConnection() === 'online';
  const roomy = useRoomFor('margins');
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, !roomy && styles.tight]}>
      <Row wrap gap={12}>
        <Stack style={styles.title}>
          <Heading variant="title" title={title ?? shell(`page.${name}`)} subtitle={subtitle} />
        </Stack>
        {!!actions && (
          <Row wrap style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {!online && <Banner tone="warning" icon="wifi-off" message={t('offline')} />}
      <FailedReadsBanner />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 1460, alignSelf: 'center', gap: 20, padding: 24 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  actions: { maxWidth: '100%' },
  tight: { gap: 16, padding: 12 },
});
