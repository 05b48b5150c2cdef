import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { emailOf } from '../../demoLogins';
import { portsBeside, urlOf, type WebApp } from '../../stack/addresses';
import { useConsoleState } from './api';
import { BankCard, ClockCard, ColleagueCard, InboxCard, LoansCard, LoginsCard } from './cards';

const addressOf = (app: WebApp): string =>
  urlOf(portsBeside('console', Number(location.port))[app], location.hostname);

function Console(): ReactNode {
  const { data: state, error } = useConsoleState();
  return (
    <div className="console">
      <aside className="phone">
        {state ? (
          <iframe title="The phone app" src={addressOf('app')} allow="clipboard-write" />
        ) : (
          <img src="/logo.svg" alt="" width={96} />
        )}
      </aside>
      <main>
        <header>
          <img src="/logo.svg" alt="" width={36} />
          <h1 className="grow">Lepta dev console</h1>
          <a className="button" href={addressOf('app')} target="lepta-app">
            Phone app ↗
          </a>
          <a className="button" href={addressOf('backoffice')} target="lepta-backoffice">
            Back-office ↗
          </a>
        </header>
        <ol className="steps">
          <li>
            In the phone, sign in as <b>{emailOf('investor')}</b>.
          </li>
          <li>
            Take the one-time code from the <b>Inbox</b> below.
          </li>
          <li>
            Open <b>Loans</b> and fund the one that has raised 99%.
          </li>
        </ol>
        {error && <p role="status">{error.message}</p>}
        {state && (
          <div className="columns">
            <div className="column">
              <InboxCard {...state} />
              <LoginsCard />
            </div>
            <div className="column">
              <ClockCard {...state} />
              <ColleagueCard {...state} />
              <LoansCard {...state} />
              <BankCard />
            </div>
          </div>
        )}
      </main>
    </div>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Console />
  </QueryClientProvider>,
);
