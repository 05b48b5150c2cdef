import { SECOND } from '@lepta/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Unanswered } from './failure';

const BEAT_EVERY = 8 * SECOND;
const LONGEST_SILENCE = 14 * SECOND;

/** A `silent` server may only be slow. A `lost` one has failed a request. */
export type Pulse = 'answering' | 'silent' | 'lost';

type Probe = () => Promise<unknown>;
type Stop = () => void;

function startBeating(probe: Probe, report: (pulse: Pulse) => void): Stop {
  const awaitAnswer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => report('silent'), LONGEST_SILENCE);
  let silence = awaitAnswer();
  let sent = 0;
  let lastEnded = 0;

  async function beat(): Promise<void> {
    const turn = ++sent;
    const lost = await probe().then(
      () => false,
      (error) => error instanceof Unanswered,
    );
    // One that hung can end after a later one.
    if (turn < lastEnded) return;
    lastEnded = turn;
    clearTimeout(silence);
    if (!lost) silence = awaitAnswer();
    report(lost ? 'lost' : 'answering');
  }

  void beat();
  const beats = setInterval(beat, BEAT_EVERY);
  return () => {
    lastEnded = Infinity;
    clearInterval(beats);
    clearTimeout(silence);
  };
}

/**
 * A listener on a network that leads nowhere looks like one with no news, so the server is asked outright.
 * Nothing is sent from the background, or without a network.
 */
export function watchPulse(probe: Probe, report: (pulse: Pulse) => void): Stop {
  let stop: Stop | undefined;
  function follow(): void {
    stop?.();
    stop = focusManager.isFocused() && onlineManager.isOnline() ? startBeating(probe, report) : undefined;
  }

  follow();
  const subscriptions = [focusManager.subscribe(follow), onlineManager.subscribe(follow)];
  return () => {
    stop?.();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
