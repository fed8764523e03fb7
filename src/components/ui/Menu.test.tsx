import { screen, waitFor } from '@testing-library/react-native';
import { useRef, useState } from 'react';
import { pressButton } from '../../../test/support/interactions';
import { renderUi } from '../../../test/support/renderUi';
import { Menu } from './Menu';

function ActionMenu({ onSelect }) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <Menu
        title="Customers"
        anchorRef={anchorRef}
        options={[{ value: 'export', label: 'Export' }]}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    )
  );
}

test('an action runs after its menu has closed', async () => {
  const onSelect = jest.fn(() => screen.queryAllByText('Export').length);
  await renderUi(<ActionMenu onSelect={onSelect} />);

  await pressButton('Export');

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith('export'));
  expect(onSelect).toHaveReturnedWith(0);
});
