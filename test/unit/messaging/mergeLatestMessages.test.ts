import { mergeLatestMessages } from '@/domain/chat/conversation';

/** Returns the messages numbered `last` down to `first`. */
function createMessages(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => last - index).map((sentAt) => ({
    id: `message-${sentAt}`,
    rideId: 'ride',
    senderId: 'rider',
    text: 'Hello',
    sentAt,
  }));
}

it.each([
  [
    'keeps older messages that the page overlaps',
    createMessages(1, 100),
    createMessages(52, 101),
    createMessages(1, 101),
  ],
  [
    'drops older messages before a gap',
    createMessages(1, 50),
    createMessages(61, 110),
    createMessages(61, 110),
  ],
  [
    'treats a partial page as the whole chat',
    createMessages(1, 60),
    createMessages(41, 60),
    createMessages(41, 60),
  ],
])('%s', (_name, knownMessages, latestPage, expectedMessages) => {
  expect(mergeLatestMessages(knownMessages, latestPage)).toEqual(expectedMessages);
});
