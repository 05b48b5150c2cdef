import { BorrowerNamesContext, staffMember, useClient, useDocument, useSession } from '@lepta/client';
import {
  Banner,
  Button,
  Card,
  clientStrings,
  Heading,
  LanguageSwitch,
  Logo,
  QueryContent,
  Row,
  Spinner,
  Stack,
  ThemeSwitch,
  useStrings,
} from '@lepta/ui';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { saveTheme } from '../../hooks/useSavedTheme';
import { SignedInStaffContext } from '../../hooks/useStaff';
import { SignInForm } from './SignInForm';
import { signInStrings } from './strings';
import { useSessionEnd } from './useSessionEnd';

/** Lets in staff who hold a role. It watches their document, so a revoked role closes the desks at once. */
export function StaffGate({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(signInStrings);
  const { signOut } = useClient();
  const { userId } = useSession();
  const member = useDocument(userId ? staffMember(userId) : null);
  const ended = useSessionEnd(member.data);
  const otherwise = useStrings(clientStrings)('proprietor');
  const names = useMemo(() => ({ source: 'companies', otherwise }) as const, [otherwise]);

  if (member.data?.roles.length)
    return (
      <SignedInStaffContext value={member.data}>
        <BorrowerNamesContext value={names}>{children}</BorrowerNamesContext>
      </SignedInStaffContext>
    );
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      {userId === undefined || member.isLoading ? (
        <Spinner size="large" />
      ) : (
        <Stack gap={20} style={styles.column}>
          <Row wrap justify="space-between">
            <Logo />
            <Row wrap style={styles.switches}>
              <ThemeSwitch compact onChange={saveTheme} />
              <LanguageSwitch />
            </Row>
          </Row>
          <Card padding={24} gap={20}>
            <Heading variant="title" title={t('title')} subtitle={t('subtitle')} />
            {userId ? (
              <>
                <QueryContent query={member}>
                  {() => <Banner tone="warning" title={t('notStaff')} message={t('notStaffHint')} />}
                </QueryContent>
                <Button title={t('otherAccount')} onPress={signOut} />
              </>
            ) : (
              <>
                {ended && (
                  <Banner tone="info" icon="lock-clock" title={t('ended')} message={t('endedHint')} />
                )}
                <SignInForm />
              </>
            )}
          </Card>
        </Stack>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  switches: { maxWidth: '100%' },
  column: { width: '100%', maxWidth: 460 },
});
