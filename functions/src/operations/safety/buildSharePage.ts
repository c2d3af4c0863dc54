import type { Language } from '@/domain/account/user';
import { isSharingExpired } from '@/domain/safety/shareLink';
import type { ServerContext } from '@/functions/src/context';
import { queryLatestRidePing } from '@/functions/src/db/queries/rideQueries';
import { queryAlertByToken, queryShareLinkByToken } from '@/functions/src/db/queries/safetyQueries';
import { isShareToken } from '@/functions/src/operations/safety/shareTokens';
import type { PageRequest, PublicPage } from '@/functions/src/pages/renderPage';
import {
  applyViewOptions,
  renderAlertPage,
  renderEndedAlertPage,
  renderTripPage,
  renderUnavailablePage,
  type TripView,
} from '@/functions/src/pages/sharePages';
import { i18n } from '@/locales';

async function readTrip({ clock, db }: ServerContext, rideId: string): Promise<TripView | null> {
  const [ride, [ping = null]] = await Promise.all([
    db.get('rides', rideId),
    db.query(queryLatestRidePing(rideId)),
  ]);
  return ride && { ride, ping, now: clock.now() };
}

/** Serves trip links and SOS links. An unknown, revoked or expired token gets the same page. */
export async function buildSharePage(context: ServerContext, request: PageRequest): Promise<PublicPage> {
  const unavailablePage = renderUnavailablePage(i18n.getFixedT(request.language));
  const token = request.params.t;
  if (!isShareToken(token)) return unavailablePage;
  const [[link], [alert]] = await Promise.all([
    context.db.query(queryShareLinkByToken(token)),
    context.db.query(queryAlertByToken(token)),
  ]);
  const source = alert ?? link;
  if (!source) return unavailablePage;

  // Most phones ask for English whatever their owner reads, so only another language overrides the sender's.
  const preferredLanguage = request.language === 'en' ? source.language : request.language;
  const language: Language = request.params.lang === 'en' ? 'en' : preferredLanguage;
  const t = i18n.getFixedT(language);
  const completePage = (page: PublicPage): PublicPage =>
    applyViewOptions(t, page, { token, language, isPaused: request.params.paused === '1' });
  if (alert?.endedBy) return completePage(renderEndedAlertPage(t, alert));

  const trip = await readTrip(context, alert?.rideId ?? source.id);
  if (!trip) return unavailablePage;
  if (alert) return completePage(renderAlertPage(t, alert, trip));
  return isSharingExpired(trip.ride, trip.now) ? unavailablePage : completePage(renderTripPage(t, trip));
}
