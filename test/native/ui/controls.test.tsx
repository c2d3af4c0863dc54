import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { CodeInput } from '@/components/ui/CodeInput';
import { Dialog } from '@/components/ui/Dialog';
import { HoldButton } from '@/components/ui/HoldButton';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { renderUi } from '@/test/support/native/renderUi';

jest.useFakeTimers();

describe('CodeInput', () => {
  const onComplete = jest.fn();
  beforeEach(() => onComplete.mockClear());

  function CodeForm({ initialCode }: { initialCode: string }) {
    const [code, setCode] = useState(initialCode);
    return (
      <CodeInput
        length={6}
        value={code}
        onChangeText={setCode}
        onComplete={onComplete}
        accessibilityLabel="Code"
      />
    );
  }

  it.each([
    ['a space', '', '042 713'],
    ['the text of the SMS', '', '042713 is your Tipahi code. It expires in 5 minutes.'],
    ['Kannada digits', '', '೦೪೨೭೧೩'],
    ['Devanagari digits', '', '०४२७१३'],
    ['a partial code before it', '99', '99042 713'],
    ['a rejected code before it', '111111', '111111042713'],
  ])('accepts a pasted code with %s', (_description, initialCode, text) => {
    renderUi(<CodeForm initialCode={initialCode} />);
    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('042713');
    expect(onComplete.mock.calls).toEqual([['042713']]);
  });

  it('does not call onComplete again for an extra digit', () => {
    renderUi(<CodeForm initialCode="042713" />);
    fireEvent.changeText(screen.getByLabelText('Code'), '0427139');

    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe('HoldButton', () => {
  function renderButton(isLoading = false) {
    const onConfirm = jest.fn();
    renderUi(<HoldButton label="End ride" onConfirm={onConfirm} isLoading={isLoading} />);
    return { onConfirm, button: screen.getByRole('button', { name: 'End ride' }) };
  }

  it('shows a hint and does not confirm when released early', async () => {
    const { button, onConfirm } = renderButton();
    await userEvent.longPress(button, { duration: 800 });

    expect(onConfirm).not.toHaveBeenCalled();
    expect(screen.getByText('Keep holding until the bar fills')).toBeOnTheScreen();
  });

  it('confirms once after a full hold', async () => {
    const { button, onConfirm } = renderButton();
    await userEvent.longPress(button, { duration: 3000 });

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isLoading %s, confirms %i times on screen reader activation', (isLoading, expectedCount) => {
    const { button, onConfirm } = renderButton(isLoading);
    fireEvent(button, Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction');

    expect(onConfirm).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('Dialog', () => {
  function TripScreen({ onBack }: { onBack: () => void }) {
    const [isVisible, setIsVisible] = useState(true);
    useAndroidBack(onBack);
    return (
      <>
        <Text>Trip</Text>
        <Dialog isVisible={isVisible} title="Cancel this ride?" onClose={() => setIsVisible(false)} />
      </>
    );
  }

  it('hides the screen from screen readers until the system back action closes only the dialog', () => {
    const onBack = jest.fn();
    renderUi(<TripScreen onBack={onBack} />);
    const title = screen.getByRole('heading', { name: 'Cancel this ride?' });
    expect(screen.queryByText('Trip')).toBeNull();

    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else fireEvent(title, 'accessibilityEscape');

    expect(title).not.toBeOnTheScreen();
    expect(screen.getByText('Trip')).toBeOnTheScreen();
    expect(onBack).not.toHaveBeenCalled();
  });
});

describe('PagedList', () => {
  function renderList(items: string[], state: { isLoading?: boolean; isError?: boolean }) {
    const handlers = { onRetry: jest.fn(), onLoadMore: jest.fn() };
    renderUi(
      <PagedList
        items={items}
        renderItem={({ item }) => <Text>{item}</Text>}
        keyExtractor={(item) => item}
        emptyState={{ illustration: 'rides', title: 'No rides yet' }}
        isLoading={false}
        hasMore
        testID="list"
        {...state}
        {...handlers}
      />,
    );
    return handlers;
  }

  it.each([{ isLoading: true }, { isError: true }])('does not show the empty state with %j', (state) => {
    renderList([], state);

    expect(screen.queryByText('No rides yet')).toBeNull();
    expect(screen.getByLabelText(state.isLoading ? 'Loading' : 'Try again')).toBeOnTheScreen();
  });

  it('keeps loaded items after a failed page and waits for a retry', () => {
    const { onLoadMore, onRetry } = renderList(['Koramangala'], { isError: true });
    fireEvent(screen.getByTestId('list'), 'endReached');
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Koramangala')).toBeOnTheScreen();
    expect(onLoadMore).not.toHaveBeenCalled();
    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});
