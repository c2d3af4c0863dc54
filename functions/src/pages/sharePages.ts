import type { TFunction } from 'i18next';

import type { Language } from '@/domain/account/user';
import { getFirstName } from '@/domain/ride/createRide';
import { PING_DELAY_THRESHOLD_MS, type Ping } from '@/domain/ride/ping';
import { getPickup, type Ride } from '@/domain/ride/ride';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import { estimateRemainingRoute } from '@/domain/ride/tripProgress';
import { createMapUrl, EMERGENCY_CALL_URL } from '@/domain/safety/safetyUrls';
import { getPositionAgeS, type AlertPosition, type SosAlert } from '@/domain/safety/sosAlert';
import { html, type Html } from '@/functions/src/pages/html';
import type { PublicPage } from '@/functions/src/pages/renderPage';
import { formatDateTime, formatTime } from '@/locales/formatDate';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

const REFRESH_INTERVAL_S = 10;

export interface TripView {
  ride: Ride;
  ping: Ping | null;
  now: number;
}

interface ViewOptions {
  token: string;
  language: Language;
  isPaused: boolean;
}

function renderPosition(t: TFunction, title: string, position: AlertPosition | null, now: number): Html {
  const details = position
    ? html`<p>${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}</p>
        <p class="muted small">
          ${t('sharePage.positionAge', { ageS: getPositionAgeS(position, now), time: formatTime(t, position.at) })}
        </p>
        <a class="button" href="${createMapUrl(position)}">${t('sharePage.openMap')}</a>`
    : html`<p class="muted">${t('sharePage.noPosition')}</p>`;
  return html`<section class="card">
    <h2>${title}</h2>
    ${details}
  </section>`;
}

function renderVehicle(t: TFunction, { driver, vehicleType }: Ride): Html | null {
  return (
    driver &&
    html`<section class="card">
      <h2>${driver.regNumber}</h2>
      <p>${t(`common.vehicleTypes.${vehicleType}`)} · ${driver.makeModel}</p>
      <p>${t('sharePage.driver', { name: getFirstName(driver.name) })}</p>
    </section>`
  );
}

function renderStops(t: TFunction, ride: Ride): Html {
  return html`<section class="card">
    <div>
      <p class="muted small">${t('common.pickup')}</p>
      <p>${translatePlaceLabel(t, ride.pickupLabel)}</p>
    </div>
    <div>
      <p class="muted small">${t('common.drop')}</p>
      <p>${translatePlaceLabel(t, ride.dropLabel)}</p>
    </div>
  </section>`;
}

function renderEta(t: TFunction, { ride, ping }: TripView): Html | null {
  if (ride.status !== 'accepted' && ride.status !== 'started') return null;
  const isStarted = ride.status === 'started';
  const point = ping ?? (isStarted ? getPickup(ride) : ride.acceptPoint);
  if (!point) return null;
  const { durationS } = estimateRemainingRoute(ride, point);
  return html`<h2>${t(isStarted ? 'sharePage.dropEta' : 'sharePage.pickupEta', { durationS })}</h2>`;
}

function createLivePage(title: string, body: Html): PublicPage {
  return { title, body, refreshIntervalS: REFRESH_INTERVAL_S };
}

export function renderTripPage(t: TFunction, trip: TripView): PublicPage {
  const { ride, ping, now } = trip;
  const isVehicleTracked = ride.driver !== null && isActiveStatus(ride.status);
  return createLivePage(
    t('sharePage.tripTitle', { name: ride.riderFirstName }),
    html`<p class="badge">${t(`sharePage.statuses.${ride.status}`)}</p>
      ${[
        renderEta(t, trip),
        isVehicleTracked && renderPosition(t, t('sharePage.vehiclePosition'), ping, now),
        renderVehicle(t, ride),
        renderStops(t, ride),
      ]}`,
  );
}

/** A driver's contacts do not see the rider's addresses. */
export function renderAlertPage(t: TFunction, alert: SosAlert, { ride, ping, now }: TripView): PublicPage {
  const name = getFirstName(alert.name);
  // The sender's phone can be off or have no location access.
  const isPingNewer = ping !== null && ping.at > (alert.position?.at ?? 0) + PING_DELAY_THRESHOLD_MS;
  return createLivePage(
    t('sharePage.alertTitle', { name }),
    html`<p>${t('sharePage.alertMessage', { name, time: formatDateTime(t, alert.createdAt) })}</p>
      <a class="button urgent" href="${EMERGENCY_CALL_URL}">${t('safety.sos.call')}</a>
      ${[
        renderPosition(t, t('sharePage.ownPosition', { name }), alert.position, now),
        isPingNewer && renderPosition(t, t('sharePage.vehiclePosition'), ping, now),
        renderVehicle(t, ride),
        alert.role === 'rider' && renderStops(t, ride),
      ]}`,
  );
}

export function renderEndedAlertPage(t: TFunction, { endedBy }: SosAlert): PublicPage {
  const message = t(endedBy === 'sender' ? 'sharePage.endedBySender' : 'sharePage.endedByOperator');
  return { status: 410, title: t('sharePage.alertEndedTitle'), body: html`<p>${message}</p>` };
}

export function renderUnavailablePage(t: TFunction): PublicPage {
  return {
    status: 404,
    title: t('sharePage.unavailableTitle'),
    body: html`<p>${t('sharePage.unavailableMessage')}</p>`,
  };
}

/** Appends the links that pause reloading and switch to English. */
export function applyViewOptions(
  t: TFunction,
  page: PublicPage,
  { token, language, isPaused }: ViewOptions,
): PublicPage {
  const englishUrl = `?t=${token}&lang=en`;
  const liveUrl = language === 'en' ? englishUrl : `?t=${token}`;
  const refreshControls = html`<p class="muted small">
      ${t(isPaused ? 'sharePage.pausedNote' : 'sharePage.refreshNote')}
    </p>
    <a class="button" href="${isPaused ? liveUrl : `${liveUrl}&paused=1`}"
      >${t(isPaused ? 'sharePage.resume' : 'sharePage.pause')}</a
    >`;
  const englishLink = html`<a class="button" lang="en" href="${englishUrl}">English</a>`;
  return {
    ...page,
    language,
    body: html`${[page.body, page.refreshIntervalS !== undefined && refreshControls, language !== 'en' && englishLink]}`,
    refreshIntervalS: isPaused ? undefined : page.refreshIntervalS,
  };
}
