import { renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderAdminApp } from '../../../test/support/renderAdminApp';
import { useIsWide } from '../../hooks/useIsWide';

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 1, fontScale } });
}

test.each([
  [1, true],
  [2, false],
])(
  'at font scale %d, a tablet has the wide layout: %s',
  (fontScale, expected) => {
    setWindow(1024, fontScale);

    expect(renderHook(useIsWide).result.current).toBe(expected);
  },
);

test.each([
  [1, { flex: 1 }],
  [2, { flexDirection: 'row' as const }],
])('at font scale %d, a tile on a phone has %j', async (fontScale, style) => {
  setWindow(390, fontScale);

  await renderAdminApp('home');

  expect(await screen.findByRole('button', { name: 'Pending: 0' })).toHaveStyle(
    style,
  );
});
