import { useClient } from '@lepta/client';
import {
  Badge,
  Card,
  Divider,
  Icon,
  IconButton,
  LanguageSwitch,
  Logo,
  Row,
  Stack,
  Text,
  ThemeSwitch,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Link } from '../components/Link';
import { usePendingCount } from '../features/approvals/useDecidable';
import { useRoleNames } from '../features/staff/useRoleNames';
import { saveTheme } from '../hooks/useSavedTheme';
import { useStaff } from '../hooks/useStaff';
import { DESKS, ROUTE_NAMES } from './desks';
import type { Place, RouteName } from './routes';
import { shellStrings } from './strings';

export function Sidebar({ current }: { current: RouteName }): ReactNode {
  const t = useStrings(shellStrings);
  const staff = useStaff();
  const roleNames = useRoleNames();
  const { signOut } = useClient();
  const proposals = usePendingCount();
  return (
    <Card role="navigation" aria-label={t('desks')} padding={12} style={styles.sidebar}>
      <Stack padding={8}>
        <Logo />
      </Stack>
      <ScrollView>
        {ROUTE_NAMES.map((name) => {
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
        })}
      </ScrollView>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 250, margin: 12, marginRight: 0, borderRadius: 24 },
  account: { paddingLeft: 12 },
});
