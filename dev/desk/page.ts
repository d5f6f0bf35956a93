import { SECOND_MS } from '@sonaluna/domain';
import escapeHtml from 'escape-html';

import { codeIn, type Mail } from '../inbox';
import { LATE_DELIVERY_MS, STORE_OUTCOMES, type TestStore } from '../store/testStore';
import type { DeskAccount } from './accounts';
import { DESK_STYLE } from './style';

type StoreState = ReturnType<TestStore['state']>;

const MAIL_SHOWN = 20;

const OUTCOME_LABELS = {
  succeed: 'Succeed',
  cancel: 'Cancel',
  fail: 'Fail',
  late: `Deliver ${LATE_DELIVERY_MS / SECOND_MS} s late`,
};

const SCRIPT = `
  const main = document.querySelector('main');
  let shown = main.innerHTML;
  const refresh = async () => {
    const page = new DOMParser().parseFromString(await (await fetch('/')).text(), 'text/html');
    const latest = page.querySelector('main').innerHTML;
    if (latest !== shown) main.innerHTML = shown = latest;
  };
  setInterval(refresh, 1500);
  main.addEventListener('click', ({ target: { dataset: { path, body } } }) => {
    if (path) fetch(path, { method: 'POST', body }).then(refresh);
  });
`;

const button = (label: string, path: string, body: object, isPressed?: boolean) =>
  `<button data-path="${path}" data-body="${escapeHtml(JSON.stringify(body))}"
    ${isPressed === undefined ? '' : `aria-pressed="${isPressed}"`}>${label}</button>`;

const section = (title: string, items: string[], whenEmpty = '') =>
  `<section><h2>${title}</h2>${items.join('') || `<p>${whenEmpty}</p>`}</section>`;

const letter = (mail: Mail) => `<article>
  <h3>${escapeHtml(mail.to)}</h3>
  <code>${codeIn(mail) ?? ''}</code>
  <details><summary>${escapeHtml(mail.subject)}</summary><pre>${escapeHtml(mail.text)}</pre></details>
</article>`;

const accountControls = ({ email, premium, verified }: DeskAccount) => `<article>
  <h3>${escapeHtml(email)}</h3>
  ${button('Premium', '/accounts/state', { email, premium: !premium }, premium)}
  ${button('Verified', '/accounts/state', { email, verified: !verified }, verified)}
  ${button('Reset limits', '/accounts/state', { email, resetLimits: true })}
</article>`;

const storeControls = ({ outcome: chosen, undelivered }: StoreState) => [
  '<p>What happens when someone buys Premium.</p>',
  ...STORE_OUTCOMES.map((outcome) =>
    button(OUTCOME_LABELS[outcome], '/store/outcome', { outcome }, outcome === chosen),
  ),
  undelivered > 0 ? button(`Deliver ${undelivered} waiting now`, '/store/deliver', {}) : '',
];

export const deskPage = (
  mail: Mail[],
  accounts: DeskAccount[],
  store: StoreState,
): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sonaluna desk</title>
<link rel="icon" href="data:,">
<style>${DESK_STYLE}</style>
<header><h1>Sonaluna desk</h1></header>
<main>
  <div>
    ${section('Inbox', mail.slice(0, MAIL_SHOWN).map(letter), 'Ask for a sign-in code in the app, with any address, and it appears here.')}
  </div>
  <div>
    ${section('Test store', storeControls(store))}
    ${section('Accounts', accounts.map(accountControls), 'An account appears here once it has signed in.')}
  </div>
</main>
<script>${SCRIPT}</script>
</html>`;
