import { MIN_INVESTMENT } from '@lepta/domain';
import { Button, Hero, Logo, Stack, Text, useLanguage, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { RegulatoryCard } from '@/features/auth/RegulatoryCard';
import { SessionEndBanner } from '@/features/auth/SessionEndBanner';
import { authStrings } from '@/features/auth/strings';
import { StatsCard } from '@/features/stats/StatsCard';
import type { ScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const t = useStrings(authStrings);
  const { saved } = useRuntime();
  const other = useLanguage() === 'ru' ? 'en' : 'ru';
  return (
    <Screen
      title={<Logo />}
      actions={
        <Button
          variant="ghost"
          size="sm"
          icon="web"
          title={t('otherLanguage')}
          onPress={() => saved.save({ language: other })}
        />
      }
      footer={
        <>
          <Button title={t('register')} onPress={() => navigation.navigate('SignIn', { register: true })} />
          <Button variant="tinted" title={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      <SessionEndBanner />
      <Hero>
        <Stack gap={8}>
          <Text role="heading" aria-level={1} variant="title">
            {t('pitch')}
          </Text>
          <Text color="secondary">{t('pitchHint', { minimum: MIN_INVESTMENT })}</Text>
        </Stack>
      </Hero>
      <StatsCard />
      <RegulatoryCard />
    </Screen>
  );
}
