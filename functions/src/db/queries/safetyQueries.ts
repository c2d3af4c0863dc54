import { defineQuery, PAGE_SIZE, type QuerySpec } from '@/domain/data/query';

export function queryShareLinkByToken(token: string): QuerySpec<'shareLinks'> {
  return defineQuery('shareLinks', { where: [['token', '==', token]], limit: 1 });
}

export function queryAlertByToken(token: string): QuerySpec<'sosAlerts'> {
  return defineQuery('sosAlerts', { where: [['token', '==', token]], limit: 1 });
}

export function queryActiveAlerts(userId: string): QuerySpec<'sosAlerts'> {
  return defineQuery('sosAlerts', {
    where: [
      ['userId', '==', userId],
      ['endedAt', '==', null],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
}

export function queryContactsToAlert(userId: string): QuerySpec<'emergencyContacts'> {
  return defineQuery('emergencyContacts', { where: [['userId', '==', userId]] });
}

export function queryOperatorsToAlert(): QuerySpec<'users'> {
  return defineQuery('users', { where: [['isOperator', '==', true]], limit: PAGE_SIZE });
}
