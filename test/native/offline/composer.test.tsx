import { act, fireEvent, screen } from '@testing-library/react-native';

import { Composer } from '@/features/chat/Composer';
import { renderUi } from '@/test/support/native/renderUi';

jest.useFakeTimers();

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

it('sends one message for a double tap on Send or on a quick reply', async () => {
  const onSend = jest.fn();
  renderUi(<Composer role="driver" initialDraft="Gate 2" onDraftChange={jest.fn()} onSend={onSend} />);
  await screen.findByDisplayValue('Gate 2');

  pressButton('Send');
  pressButton('Stuck in traffic');
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  pressButton('OK');
  pressButton('OK');

  expect(onSend.mock.calls).toEqual([[{ text: 'Gate 2' }], [{ text: 'OK', quickReplyKey: 'ok' }]]);
});
