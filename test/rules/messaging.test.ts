import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { CHAT_CLOSE_DELAY_MS } from '@/domain/chat/conversation';
import { MAX_MESSAGE_LENGTH, QUICK_REPLY_KEYS } from '@/domain/chat/message';
import { assertOutcome, setUpRulesTest } from '@/test/support/rules';

const { getFirestoreAs, seedDocuments } = setUpRulesTest();

const RIDE = { riderId: 'rider', driverId: 'driver', status: 'accepted', endedAt: null };
const MARGIN_MS = 5 * millisecondsInMinute;

describe('messages', () => {
  function createMessage(uid: string | null, fields: object = {}) {
    const message = { rideId: 'ride', senderId: uid, text: 'Hello', sentAt: serverTimestamp(), ...fields };
    return addDoc(collection(getFirestoreAs(uid), 'messages'), message);
  }

  beforeEach(() =>
    seedDocuments({
      'rides/ride': RIDE,
      'messages/stored': { rideId: 'ride', senderId: 'rider', text: 'Hello', sentAt: Date.now() },
    }),
  );

  it.each([
    ['rider', true],
    ['driver', true],
    ['stranger', false],
    [null, false],
  ])('lets %s read and create: %s, and never update or delete', async (uid, isAllowed) => {
    const messages = collection(getFirestoreAs(uid), 'messages');
    await assertOutcome(isAllowed, createMessage(uid));
    await assertOutcome(isAllowed, getDoc(doc(messages, 'stored')));
    await assertOutcome(isAllowed, getDocs(query(messages, where('rideId', '==', 'ride'))));
    await assertFails(getDocs(messages));
    await assertFails(updateDoc(doc(messages, 'stored'), { text: 'Edited' }));
    await assertFails(deleteDoc(doc(messages, 'stored')));
  });

  it.each(['a', 'ಕ', '🛺'])('allows a text of maximum length made of %s', async (character) => {
    await assertSucceeds(
      createMessage('rider', { text: character.repeat(MAX_MESSAGE_LENGTH / character.length) }),
    );
  });

  it('allows every quick reply key', async () => {
    for (const quickReplyKey of Object.values(QUICK_REPLY_KEYS).flat()) {
      await assertSucceeds(createMessage('rider', { quickReplyKey }));
    }
  });

  it.each<[string, object]>([
    ['the other party as senderId', { senderId: 'driver' }],
    ['a text above the maximum length', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a blank text', { text: ' \n' }],
    ['a text that is not a string', { text: ['Hello'] }],
    ['an unknown key', { isSystem: true }],
    ['an oversized quickReplyKey', { quickReplyKey: 'a'.repeat(41) }],
    ['a past sentAt', { sentAt: new Date(0) }],
    ['a future sentAt', { sentAt: new Date(Date.now() + CHAT_CLOSE_DELAY_MS) }],
    ['an unknown rideId', { rideId: 'missing' }],
  ])('denies %s', async (_description, fields) => {
    await assertFails(createMessage('rider', fields));
  });

  it.each([
    ['requested', null, null, false],
    ['no_driver', null, 0, false],
    ['cancelled', null, 0, false],
    ['arrived', 'driver', null, true],
    ['started', 'driver', null, true],
    ['cancelled', 'driver', 0, true],
    ['completed', 'driver', CHAT_CLOSE_DELAY_MS - MARGIN_MS, true],
    ['completed', 'driver', CHAT_CLOSE_DELAY_MS, false],
    ['cancelled', 'driver', CHAT_CLOSE_DELAY_MS, false],
  ])(
    'on a %s ride with driverId %s that ended %s ms ago, allows a message: %s',
    async (status, driverId, ageMs, isAllowed) => {
      await seedDocuments({
        'rides/ride': { ...RIDE, status, driverId, endedAt: ageMs === null ? null : Date.now() - ageMs },
      });
      await assertOutcome(isAllowed, createMessage('rider'));
    },
  );
});

describe('notifications', () => {
  const NOTIFICATION = { userId: 'owner', title: 'Ride started', read: false };
  const getNotification = (uid: string | null, id = 'stored') =>
    doc(getFirestoreAs(uid), 'notifications', id);

  beforeEach(() => seedDocuments({ 'notifications/stored': NOTIFICATION }));

  it.each([
    ['owner', true],
    ['stranger', false],
    [null, false],
  ])('lets %s read, mark and acknowledge: %s, and never create or delete', async (uid, isAllowed) => {
    const notifications = collection(getFirestoreAs(uid), 'notifications');
    await assertOutcome(isAllowed, getDocs(query(notifications, where('userId', '==', 'owner'))));
    await assertOutcome(isAllowed, updateDoc(getNotification(uid), { acknowledgedAt: serverTimestamp() }));
    await assertOutcome(isAllowed, updateDoc(getNotification(uid), { read: true }));
    await assertFails(setDoc(getNotification(uid, 'new'), { ...NOTIFICATION, userId: uid }));
    await assertFails(deleteDoc(getNotification(uid)));
  });

  it.each<object>([
    { title: 'Edited' },
    { userId: 'stranger' },
    { read: 'yes' },
    { acknowledgedAt: new Date(0) },
    { smsSentAt: null },
  ])('denies the update %j by the owner', async (fields) => {
    await assertFails(updateDoc(getNotification('owner'), fields));
  });
});
