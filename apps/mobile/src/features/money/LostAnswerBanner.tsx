import { commonStrings, IconButton, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { HeaderBanner } from '@/components/HeaderBanner';
import { useSettlement } from './settlement';
import { moneyStrings } from './strings';

export const LOST_ANSWER_LOOKS = {
  unknown: { tone: 'info', icon: 'timer-sand' },
  done: { tone: 'success', icon: 'check-circle-outline' },
  'not-done': { tone: 'warning', icon: 'alert-outline' },
} as const;

/** Tells the user what became of a money action whose answer was lost. */
export function LostAnswerBanner(): ReactNode {
  const t = useStrings(moneyStrings);
  const common = useStrings(commonStrings);
  const { lostAnswer } = useSettlement();
  const status = useStore(lostAnswer);
  return (
    status && (
      <HeaderBanner
        {...LOST_ANSWER_LOOKS[status]}
        testID="lost-answer"
        title={t(`lost.${status}.title`)}
        caption={t(`lost.${status}.hint`)}
        action={
          status !== 'unknown' && (
            <IconButton
              plain
              icon="close"
              label={common('close')}
              onPress={() => lostAnswer.setState(null)}
            />
          )
        }
      />
    )
  );
}
