import type { AppNotification } from '@/domain/notification/notification';
import { i18n } from '@/locales';
import { translateChatMessage } from '@/locales/translateChatMessage';
import { translateStoredNotification } from '@/locales/translateNotification';

const t = i18n.getFixedT('en');

describe('translateChatMessage', () => {
  it("shows a quick reply in the reader's language", () => {
    expect(translateChatMessage(t, { text: 'ನಾನು ಬಂದಿದ್ದೇನೆ', quickReplyKey: 'haveArrived' })).toBe(
      'I have arrived',
    );
  });

  it.each([undefined, 'addedInALaterRelease', 'constructor'])(
    'keeps the text for quickReplyKey %s',
    (quickReplyKey) => {
      expect(translateChatMessage(t, { text: '$t(chat.send)', quickReplyKey })).toBe('$t(chat.send)');
    },
  );
});

describe('translateStoredNotification', () => {
  it.each([
    ['topUpSucceeded', { title: 'Money added', body: '₹500 is now in your wallet.' }],
    ['addedInALaterRelease', { title: 'Stored title', body: 'Stored body' }],
  ])('gives the text for messageKey %s', (messageKey, expectedText) => {
    const notification = {
      messageKey,
      messageParams: { amount: 50_000 },
      title: 'Stored title',
      body: 'Stored body',
    };
    expect(translateStoredNotification(t, notification as unknown as AppNotification)).toEqual(expectedText);
  });
});
