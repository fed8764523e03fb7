import { render, screen } from '@testing-library/react-native';
import AndroidImage from 'react-native/Libraries/Image/Image.android';
import { createPhoneFileStore } from './phoneFiles';

test("Android's native image view gets the Authorization header", async () => {
  const headers = { Authorization: 'Bearer abcdef' };
  const { source } = await createPhoneFileStore({}, '').openRemoteImage({
    url: 'https://spruceline.test/uploads/1',
    headers,
  });

  render(<AndroidImage source={source} />);

  expect(screen.toJSON().props.headers).toEqual(headers);
});
