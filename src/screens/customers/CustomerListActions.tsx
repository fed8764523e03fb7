import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Menu, type MenuOption } from '../../components/ui/Menu';
import { useIsWide } from '../../hooks/useIsWide';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { CustomerExportDialog } from './CustomerExportDialog';

const MIN_WIDTH_FOR_BUTTON = 370;

export function CustomerListActions(): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const isWide = useIsWide();
  const width = useScaledWidth();
  const menuAnchorRef = useRef<View>(null);
  const [overlay, setOverlay] = useState<'menu' | 'export'>();
  const closeOverlay = (): void => setOverlay(undefined);

  const handlers = {
    import: () => navigation.navigate('CustomerImport'),
    export: () => setOverlay('export'),
    templates: () => navigation.navigate('TaskTemplates'),
  };
  const options: MenuOption<keyof typeof handlers>[] = [
    { value: 'import', icon: 'file-import', label: t('list.import') },
    { value: 'export', icon: 'file-export', label: t('list.export') },
    { value: 'templates', icon: 'list-check', label: t('template.title') },
  ];
  const phoneButtonCount = width < MIN_WIDTH_FOR_BUTTON ? 0 : 1;
  const buttonCount = isWide ? options.length : phoneButtonCount;

  return (
    <>
      {options.slice(0, buttonCount).map(({ value, icon, label }) => (
        <Button
          key={value}
          compact
          variant="outline"
          icon={icon}
          label={label}
          onPress={handlers[value]}
        />
      ))}
      {!isWide && (
        <View ref={menuAnchorRef} collapsable={false}>
          <IconButton
            icon="ellipsis"
            label={t('list.more')}
            onPress={() => setOverlay('menu')}
          />
        </View>
      )}
      {overlay === 'menu' && (
        <Menu
          title={t('list.title')}
          anchorRef={menuAnchorRef}
          options={options.slice(buttonCount)}
          onSelect={value => handlers[value]()}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'export' && <CustomerExportDialog onClose={closeOverlay} />}
    </>
  );
}
