import type { ReactNode } from 'react';
import { useAnnounced } from '../primitives/announcements';
import { Icon, type IconName } from '../primitives/Icon';
import { Row, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { useFailureText, type Failure } from '../i18n/refusals';
import { radius, tones, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Stands under the message: usually a button. */
  children?: ReactNode;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  children,
  testID,
}: BannerProps): ReactNode {
  const { ink, ground } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  const announced = useAnnounced([title, message]);
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      {...announced}
      testID={testID}
      align="flex-start"
      padding={12}
      style={{ borderRadius: radius.md, backgroundColor }}
    >
      <Icon name={icon} size={22} color={ink} />
      <Stack gap={8} flex>
        <Stack gap={0}>
          {!!title && <Text variant="label">{title}</Text>}
          <Text>{message}</Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

/** Says why a command failed, and draws nothing while none has. */
export function FailureBanner({ error }: { error: Failure | Error | null | undefined }): ReactNode {
  const failureText = useFailureText();
  return error && <Banner tone="error" message={failureText(error)} />;
}
