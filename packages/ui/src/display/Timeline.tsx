import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStrings, useStrings } from '../i18n/strings';
import { IconDisc, type IconName } from '../primitives/Icon';
import { Row, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface TimelineStep {
  title: string;
  caption?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const MARKS: Record<TimelineStep['state'], { name: IconName; tone: Tone }> = {
  done: { name: 'check-bold', tone: 'success' },
  current: { name: 'circle', tone: 'primary' },
  upcoming: { name: 'circle-small', tone: 'neutral' },
  failed: { name: 'close-thick', tone: 'error' },
};

const strings = defineStrings('ui.timeline', {
  ru: { done: 'Пройдено', current: 'Текущий шаг', upcoming: 'Впереди', failed: 'Не пройдено' },
  en: { done: 'Completed', current: 'Current step', upcoming: 'Still ahead', failed: 'Not passed' },
});

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const t = useStrings(strings);
  const { colors } = useTheme();
  return (
    <View role="list">
      {steps.map(({ title, caption, state }, index) => {
        const continues = index < steps.length - 1;
        return (
          <Row key={index} role="listitem" gap={12} align="stretch">
            <Stack accessible role="img" aria-label={t(state)} gap={0} align="center">
              <IconDisc {...MARKS[state]} size={24} />
              {continues && (
                <View
                  style={[styles.line, { backgroundColor: colors[state === 'done' ? 'success' : 'divider'] }]}
                />
              )}
            </Stack>
            <Stack gap={0} flex style={continues && styles.spaced}>
              <Text
                weight={state === 'upcoming' ? 'medium' : 'semibold'}
                color={state === 'upcoming' ? 'faint' : 'text'}
              >
                {title}
              </Text>
              {!!caption && (
                <Text variant="caption" color="faint">
                  {caption}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
  spaced: { paddingBottom: 16 },
});
