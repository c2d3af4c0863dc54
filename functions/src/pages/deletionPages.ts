import type { TFunction } from 'i18next';

import { DELETION_GRACE_DAYS } from '@/domain/account/deletion';
import { formatPhoneNumber } from '@/domain/account/phone';
import { html, type Html } from '@/functions/src/pages/html';
import type { PublicPage } from '@/functions/src/pages/renderPage';
import { formatDate } from '@/locales/formatDate';

function renderError(error: string | undefined): Html {
  return html`<p id="error" class="error" role="alert" ${!error && html`hidden`}>${error}</p>`;
}

export function renderPhonePage(t: TFunction, typedPhone = '', error?: string): PublicPage {
  return {
    title: t('deletion.title'),
    body: html`<p class="muted">${t('deletion.page.intro', { graceDays: DELETION_GRACE_DAYS })}</p>
      <form method="post" class="card">
        <label for="phone">${t('signIn.phoneLabel')}</label>
        <input
          id="phone"
          name="phone"
          type="tel"
          autocomplete="tel"
          value="${typedPhone}"
          aria-invalid="${String(Boolean(error))}"
          aria-describedby="error"
          required
        />
        ${renderError(error)}
        <button>${t('signIn.sendCode')}</button>
      </form>
      <section class="card">
        <h2>${t('deletion.removedTitle')}</h2>
        <p class="small muted">${t('deletion.removed.driver')}</p>
        <h2>${t('deletion.keptTitle')}</h2>
        <p class="small muted">${t('deletion.kept')}</p>
        <p class="small muted">${t('deletion.page.money')}</p>
      </section>`,
  };
}

export function renderCodePage(t: TFunction, phone: string, error?: string): PublicPage {
  return {
    title: t('signIn.codeTitle'),
    body: html`<form method="post" class="card">
        <h2>${formatPhoneNumber(phone)}</h2>
        <p class="small muted">${t('signIn.codeSentTo')}</p>
        <input type="hidden" name="phone" value="${phone}" />
        <label for="code">${t('signIn.codeLabel')}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-invalid="${String(Boolean(error))}"
          aria-describedby="error"
          required
          autofocus
        />
        ${renderError(error)}
        <button>${t('deletion.title')}</button>
      </form>
      <form method="post">
        <input type="hidden" name="phone" value="${phone}" />
        <input type="submit" class="button" value="${t('signIn.resend')}" />
      </form>`,
  };
}

/** `dueTime` is null if the number has no account. */
export function renderOutcomePage(t: TFunction, dueTime: number | null): PublicPage {
  if (dueTime === null) {
    return {
      title: t('deletion.page.noAccountTitle'),
      body: html`<p class="card">${t('deletion.page.noAccount')}</p>`,
    };
  }
  return {
    title: t('deletion.pendingTitle'),
    body: html`<section class="card">
      <h2>${t('deletion.pendingDate', { date: formatDate(t, dueTime) })}</h2>
      <p class="muted">${t('deletion.page.withdrawHint')}</p>
    </section>`,
  };
}
