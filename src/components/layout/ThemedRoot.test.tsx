import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { renderUi } from '../../../test/support/renderUi';

test('the toast is not positioned against the view that the keyboard pads', async () => {
  await renderUi(null);
  const paddedView = screen
    .UNSAFE_getByType(KeyboardAvoidingView)
    .findByType('View');
  await fireEventAsync(paddedView, 'layout', {
    nativeEvent: { layout: { y: 0, height: 800 } },
    persist() {},
  });

  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 500, height: 300 },
    });
  });

  const contentView = paddedView.children[0].findByType('View');
  expect(paddedView).toHaveStyle({ paddingBottom: 300 });
  expect(contentView.findAllByProps({ role: 'status' })).not.toEqual([]);
});
