import { DELETION_GRACE_PERIOD_MS } from '@/domain/account/deletion';
import { DELETION_TREATMENTS } from '@/functions/src/operations/deletion/deletionTreatments';
import { exerciseEveryFeature } from '@/test/support/deletion/exerciseEveryFeature';
import { scanDatabase } from '@/test/support/deletion/scanDatabase';
import { createTestServer, type TestServer } from '@/test/support/server';

const MONEY_FIELDS = {
  driverBalances: ['owedAmount'],
  driverLedger: ['earnedAmount', 'cashAmount', 'owedAmount'],
  paymentOrders: ['amount'],
  rides: ['finalFare', 'amountDue', 'cancelFee'],
  wallets: ['balance'],
  walletTxns: ['amount'],
};

function sumMoneyFields({ firestore }: TestServer) {
  return Promise.all(
    Object.entries(MONEY_FIELDS).map(async ([collection, fields]) => {
      const { docs } = await firestore.collection(collection).get();
      const sums = fields.map((field) => docs.reduce((sum, snapshot) => sum + snapshot.get(field), 0));
      return { collection, documentCount: docs.length, sums };
    }),
  );
}

describe('data deletion after every feature is used', () => {
  it.each([
    ['rider', 'driver'],
    ['driver', 'rider'],
  ] as const)('leaves no trace of the %s, then none of the %s, and changes no sum', async (...roles) => {
    const server = createTestServer();
    const { parties, personalData } = await exerciseEveryFeature(server);
    const expectedSums = await sumMoneyFields(server);
    for (const sum of expectedSums.flatMap(({ sums }) => sums)) expect(sum).toBeGreaterThan(0);

    const storedCollections = (await server.firestore.listCollections()).map(({ id }) => id);
    expect({
      withoutTreatment: storedCollections.filter((name) => !(name in DELETION_TREATMENTS)),
      missingFromExerciseEveryFeature: Object.entries(DELETION_TREATMENTS)
        .filter(([name, treatment]) => Array.isArray(treatment) && !storedCollections.includes(name))
        .map(([name]) => name),
    }).toEqual({ withoutTreatment: [], missingFromExerciseEveryFeature: [] });
    const values = [...personalData.rider, ...personalData.driver];
    expect(new Set((await scanDatabase(server, values)).map(({ value }) => value))).toEqual(new Set(values));

    for (const role of roles) {
      const { uid, call } = parties[role];
      expect(await server.listDocuments('savedPlaces', { userId: uid })).toHaveLength(1);
      await call('requestDataDeletion', {});
      server.clock.advance(DELETION_GRACE_PERIOD_MS);
      await server.runHourlyJobs();

      expect(await scanDatabase(server, personalData[role])).toEqual([]);
      expect(await sumMoneyFields(server)).toEqual(expectedSums);
      await expect(server.context.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    }
  });
});
