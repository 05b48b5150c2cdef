import { formatIdentifier, formatRubles, isEmail, SECOND } from '@lepta/domain';
import { useState, type ReactNode } from 'react';
import { DEMO_LOGINS, emailOf, type DemoLogin } from '../../demoLogins';
import type { ConsoleState } from '../state';
import { useAction } from './api';

const CLOCK_STEPS = [1, 7, 30, 90];

const moscowTime = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'Europe/Moscow',
});

interface CardProps {
  title: string;
  hint: string;
  error?: Error | null;
  children: ReactNode;
}

function Card({ title, hint, error, children }: CardProps): ReactNode {
  return (
    <section className="card" aria-label={title}>
      <div>
        <h2>{title}</h2>
        <small>{hint}</small>
      </div>
      {children}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}

function CopyButton({ text, label }: { text: string; label: string }): ReactNode {
  const [copied, setCopied] = useState(false);
  const copy = async (): Promise<void> => {
    await navigator.clipboard.writeText(text);
    setCopied(true);
    setTimeout(() => setCopied(false), SECOND);
  };
  return (
    <button aria-label={`Copy ${text}`} onClick={copy}>
      {copied ? 'Copied' : label}
    </button>
  );
}

export function LoginsCard(): ReactNode {
  return (
    <Card title="Demo logins" hint="Any other e-mail or phone registers a new client.">
      <ul>
        {(Object.keys(DEMO_LOGINS) as DemoLogin[]).map((login) => (
          <li key={login} className="row">
            <div className="grow">
              <b>{emailOf(login)}</b>
              <small>{DEMO_LOGINS[login]}</small>
            </div>
            <CopyButton text={emailOf(login)} label="Copy" />
          </li>
        ))}
      </ul>
    </Card>
  );
}

export function InboxCard({ inbox }: ConsoleState): ReactNode {
  return (
    <Card title="Inbox" hint="Every e-mail and SMS, newest first. Click a code to copy it.">
      {inbox.length === 0 && <p>Nothing yet. Ask for a code in the app.</p>}
      <ul aria-live="polite">
        {inbox.map(({ to, text, code }, index) => (
          <li key={code ? to + code : index} className="row">
            <div className="grow">
              {isEmail(to) ? 'E-mail' : 'SMS'} to <b>{formatIdentifier(to)}</b>
              <small>{text}</small>
            </div>
            {code && <CopyButton text={code} label={code} />}
          </li>
        ))}
      </ul>
    </Card>
  );
}

export function ClockCard({ now }: ConsoleState): ReactNode {
  const move = useAction<{ days: number }>('clock');
  return (
    <Card
      title="Clock"
      hint="Moscow time. A move runs every scheduled function. Borrowers do not pay by themselves."
      error={move.error}
    >
      <b className="figure">{moscowTime.format(now)}</b>
      <div className="actions">
        {CLOCK_STEPS.map((days) => (
          <button key={days} disabled={move.isPending} onClick={() => move.mutate({ days })}>
            +{days} {days === 1 ? 'day' : 'days'}
          </button>
        ))}
      </div>
    </Card>
  );
}

export function LoansCard({ loans }: ConsoleState): ReactNode {
  const fill = useAction<{ loanId: string }>('fill');
  return (
    <Card title="Loans raising money" hint="Fill has demo investors put in the rest." error={fill.error}>
      {loans.length === 0 && <p>None. Publish one in the back-office.</p>}
      <ul>
        {loans.map(({ id, companyName, rating, raised, amount }) => (
          <li key={id} className="row">
            <div className="grow">
              <b>{companyName}</b>
              <progress aria-label="Raised" value={raised} max={amount} />
              <small>
                {rating} · {formatRubles(raised, 'en')} of {formatRubles(amount, 'en')}
              </small>
            </div>
            <button disabled={fill.isPending} onClick={() => fill.mutate({ loanId: id })}>
              {fill.isPending && fill.variables.loanId === id ? 'Filling…' : 'Fill'}
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}

export function ColleagueCard({ proposals }: ConsoleState): ReactNode {
  const approve = useAction<{ approvalId: string }>('approve');
  return (
    <Card
      title="Colleague"
      hint="What waits for a second member of staff. Approve answers as one who did not propose it."
      error={approve.error}
    >
      {proposals.length === 0 && <p>Nothing waits.</p>}
      <ul>
        {proposals.map(({ id, command, subjectName, proposedByName }) => (
          <li key={id} className="row">
            <div className="grow">
              <b>{subjectName}</b>
              <small>
                {proposedByName} asks to {command.replace(/[A-Z]/g, ' $&').toLowerCase()}
              </small>
            </div>
            <button disabled={approve.isPending} onClick={() => approve.mutate({ approvalId: id })}>
              Approve
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}

export function BankCard(): ReactNode {
  return (
    <Card
      title="Bank"
      hint="It pays exported batches, brings a few transfers a day and never sees a hand entry. Import its statement at the Statements desk."
    >
      <a className="button" href="/api/statement" download>
        Download the statement
      </a>
    </Card>
  );
}
