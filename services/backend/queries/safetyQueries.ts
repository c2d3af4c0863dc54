import { defineQuery, type QuerySpec } from '@/domain/data/query';

const MAX_OPEN_ALERT_COUNT = 100;

export function queryEmergencyContacts(userId: string): QuerySpec<'emergencyContacts'> {
  return defineQuery('emergencyContacts', { where: [['userId', '==', userId]] });
}

export function queryLatestShareLink(userId: string): QuerySpec<'shareLinks'> {
  return defineQuery('shareLinks', {
    where: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: 1,
  });
}

export function queryLatestActiveAlert(userId: string): QuerySpec<'sosAlerts'> {
  return defineQuery('sosAlerts', {
    where: [
      ['userId', '==', userId],
      ['endedAt', '==', null],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 1,
  });
}

export function queryOpenAlerts(): QuerySpec<'sosAlerts'> {
  return defineQuery('sosAlerts', {
    where: [['closedAt', '==', null]],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_OPEN_ALERT_COUNT,
  });
}
