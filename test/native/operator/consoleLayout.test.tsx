import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ConsoleLayout } from '@/features/operator/ConsoleLayout';
import { renderUi } from '@/test/support/native/renderUi';

it('shows the sidebar by the width of the console, whatever the width of the window', () => {
  renderUi(
    <ConsoleLayout selectedSection="Overview" onSelect={jest.fn()}>
      <View testID="content" />
    </ConsoleLayout>,
  );
  const setWidth = (width: number) =>
    fireEvent(screen.getByTestId('content'), 'layout', { nativeEvent: { layout: { width } } });

  setWidth(840);
  expect(screen.getByText('Audit log')).toBeOnTheScreen();

  setWidth(839);
  expect(screen.queryByText('Audit log')).not.toBeOnTheScreen();
});
