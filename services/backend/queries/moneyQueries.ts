import { defineQuery, PAGE_SIZE, type QuerySpec } from '@/domain/data/query';

export function queryWalletTxns(userId: string): QuerySpec<'walletTxns'> {
  return defineQuery('walletTxns', {
    where: [['userId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
}

export function queryLedgerEntries(driverId: string): QuerySpec<'driverLedger'> {
  return defineQuery('driverLedger', {
    where: [['driverId', '==', driverId]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
}

export function queryUnconfirmedCash(driverId: string): QuerySpec<'driverLedger'> {
  return defineQuery('driverLedger', {
    where: [
      ['driverId', '==', driverId],
      ['status', '==', 'awaiting_cash'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
}
