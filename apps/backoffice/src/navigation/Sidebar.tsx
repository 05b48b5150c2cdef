import { useClient } from '@lepta/client';
import {
  Badge,
  Button,
  Card,
  Divider,
  Icon,
  IconButton,
  LanguageSwitch,
  Logo,
  Row,
  Sheet,
  Stack,
  Text,
  ThemeSwitch,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Link } from '../components/Link';
import { usePendingCount } from '../features/approvals/useDecidable';
import { useRoleNames } from '../features/staff/useRoleNames';
import { saveTheme } from '../hooks/useSavedTheme';
import { useStaff } from '../hooks/useStaff';
import { DESKS, ROUTE_NAMES } from './desks';
import type { Place, RouteName } from './routes';
import { shellStrings } from './strings';

interface MenuProps {
  current: RouteName;
}

function DeskLinks({ current }: MenuProps): ReactNode {
  const t = useStrings(shellStrings);
  const staff = useStaff();
  const proposals = usePendingCount();
  return ROUTE_NAMES.map((name) => {
    const { icon, roles } = DESKS[name];
    if (!icon || !staff.holds(...roles)) return null;
    const active = name === (DESKS[current].under ?? current);
    const ink = active ? 'primary' : 'secondary';
    return (
      <Link key={name} to={[name] as Place} className="item" aria-current={active ? 'page' : undefined}>
        <Row gap={12}>
          <Icon name={icon} color={ink} />
          <Text weight={active ? 'semibold' : 'medium'} color={ink} flex>
            {t(`page.${name}`)}
          </Text>
          {name === 'Approvals' && !!proposals && <Badge label={String(proposals)} tone="warning" />}
        </Row>
      </Link>
    );
  });
}

function AccountControls(): ReactNode {
  const t = useStrings(shellStrings);
  const staff = useStaff();
  const roleNames = useRoleNames();
  const { signOut } = useClient();
  return (
    <>
      <Stack gap={4}>
        <ThemeSwitch compact onChange={saveTheme} />
        <LanguageSwitch />
      </Stack>
      <Divider />
      <Row gap={0} style={styles.account}>
        <Stack gap={0} flex>
          <Text variant="label" numberOfLines={1}>
            {staff.name}
          </Text>
          <Text variant="caption" color="faint" numberOfLines={2}>
            {roleNames(...staff.roles)}
          </Text>
        </Stack>
        <IconButton plain icon="logout" label={t('signOut')} onPress={signOut} />
      </Row>
    </>
  );
}

export function Sidebar({ current }: MenuProps): ReactNode {
  const t = useStrings(shellStrings);
  return (
    <Card role="navigation" aria-label={t('desks')} padding={12} style={styles.sidebar}>
      <Stack padding={8}>
        <Logo />
      </Stack>
      <ScrollView>
        <DeskLinks current={current} />
      </ScrollView>
      <AccountControls />
    </Card>
  );
}

/** Takes the sidebar's place in a narrow window, and opens the same menu as a sheet. */
export function TopBar({ current }: MenuProps): ReactNode {
  const t = useStrings(shellStrings);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <Card role="banner" padding={4} style={styles.topBar}>
      <Logo />
      <Button variant="ghost" size="sm" icon="menu" title={t('desks')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('desks')} onClose={close}>
        <nav aria-label={t('desks')} onClick={close}>
          <DeskLinks current={current} />
        </nav>
        <AccountControls />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 250, margin: 12, marginRight: 0, borderRadius: 24 },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 12,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
  account: { paddingLeft: 12 },
});
