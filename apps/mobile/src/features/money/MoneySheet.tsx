import type { QuoteOf, ResultOf } from '@lepta/domain';
import {
  Banner,
  Button,
  CodeEntry,
  commonStrings,
  FailureBanner,
  Sheet,
  Stack,
  StateMessage,
  Text,
  useAnnounced,
  useStrings,
} from '@lepta/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocked } from '@/features/lock/useLocked';
import { useSaved } from '@/runtime';
import { LOST_ANSWER_LOOKS } from './LostAnswerBanner';
import { useSettlement } from './settlement';
import { moneyStrings } from './strings';
import type { MoneyAction, MoneyCommand } from './useMoneyAction';

export interface MoneySheetProps<Name extends MoneyCommand> {
  action: MoneyAction<Name>;
  title: string;
  /** What the user agrees to: usually `LabelValueRow`s in a `DividedList`. */
  quote: (quote: QuoteOf<Name>) => ReactNode;
  /** Without it the sheet closes at once on success, for a screen that shows the result. */
  done?: (quote: QuoteOf<Name>, result: ResultOf<Name>) => { title: string; hint: string };
  /** Called when the sheet is closed after success. */
  onDone?: (result: ResultOf<Name>) => void;
  /** A `Sheet` that leads to this one. They share a modal, as iOS cannot present one while another closes. */
  children?: ReactNode;
}

function GiveUp({ onPress }: { onPress: () => void }): ReactNode {
  const t = useStrings(moneyStrings);
  return (
    <>
      <Text {...useAnnounced([t('giveUp.hint')])} variant="caption" color="secondary" align="center">
        {t('giveUp.hint')}
      </Text>
      <Button variant="outline" title={t('giveUp.title')} onPress={onPress} />
    </>
  );
}

function CloseAtOnce({ onClose }: { onClose: () => void }): ReactNode {
  const close = useEffectEvent(onClose);
  useEffect(() => close(), []);
  return null;
}

/** The one sheet of every money action: its quote and code, then its result. */
export function MoneySheet<Name extends MoneyCommand>({
  action,
  title,
  quote,
  done,
  onDone,
  children,
}: MoneySheetProps<Name>): ReactNode {
  const t = useStrings(moneyStrings);
  const common = useStrings(commonStrings);
  const { lostAnswer } = useSettlement();
  const lost = useStore(lostAnswer);
  const unsettled = useSaved((state) => state.unsettledRequestId !== null);
  // On Android a sheet that opened while the app is locked would stand above the cover.
  const locked = useLocked();
  const [dismissedId, setDismissedId] = useState<string | null>(null);
  if (locked) return null;
  if (!action.attempt) return children;
  const { requestId, sent, code, changes, end } = action.attempt;

  function close(): void {
    // An answer is on its way. Once it is known to be lost, the banner takes over.
    if (unsettled && !lost) return;
    if (lost !== 'unknown') lostAnswer.setState(null);
    action.close();
    if (end?.status === 'done') onDone?.(end.result);
  }

  if (end?.status === 'done' && !done) return <CloseAtOnce onClose={close} />;
  const awaitsCode = !end && !lost && !unsettled;
  const dismiss = awaitsCode ? (): void => setDismissedId(requestId) : close;
  const footer = end ? (
    <Button title={common(end.status === 'done' ? 'done' : 'close')} onPress={close} />
  ) : (
    awaitsCode && dismissedId === requestId && <GiveUp onPress={close} />
  );
  return (
    <Sheet visible title={title} onClose={close} onDismiss={dismiss} footer={footer}>
      {end?.status === 'done' && done && (
        <Stack role="status" testID="money-done">
          <StateMessage state="success" {...done(sent.quote, end.result)} />
        </Stack>
      )}
      {end?.status === 'refused' && <FailureBanner error={end.refusal} />}
      {!end && (
        <>
          {changes.length > 0 && (
            <Banner
              tone="warning"
              title={t('changed.title', { parts: changes.map((part) => t(`part.${part}`)).join(', ') })}
              message={t('changed.hint')}
            />
          )}
          {quote(sent.quote)}
          {lost && (
            <Banner
              {...LOST_ANSWER_LOOKS[lost]}
              title={t(`lost.${lost}.title`)}
              message={t(`lost.${lost}.hint`)}
            />
          )}
          {lost !== 'unknown' && (
            <CodeEntry key={requestId} {...code} onSubmit={action.confirm} onResend={action.resend} />
          )}
        </>
      )}
    </Sheet>
  );
}
