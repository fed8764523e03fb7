import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { IconButton } from '../../components/ui/IconButton';
import { Menu, type MenuOption } from '../../components/ui/Menu';
import { useIsWide } from '../../hooks/useIsWide';
import { CustomerExportDialog } from './CustomerExportDialog';

const MIN_WIDTH_FOR_CHIP = 370;

export function CustomerListActions(): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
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
  const phoneChipCount = width < MIN_WIDTH_FOR_CHIP ? 0 : 1;
  const chipCount = isWide ? options.length : phoneChipCount;

  return (
    <>
      <ChipGroup>
        {options.slice(0, chipCount).map(({ value, icon, label }) => (
          <Chip
            key={value}
            icon={icon}
            label={label}
            onPress={handlers[value]}
          />
        ))}
      </ChipGroup>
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
          options={options.slice(chipCount)}
          onSelect={value => handlers[value]()}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'export' && <CustomerExportDialog onClose={closeOverlay} />}
    </>
  );
}
