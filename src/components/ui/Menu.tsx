import { foldText } from '@spruceline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Popover, type PopoverProps } from './Popover';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
/** An action may open a dialog, which iOS cannot present while it dismisses the menu. */
const ACTION_DELAY_MS = 100;

export interface MenuOption<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
}

interface Props<Value> extends PopoverProps {
  options: readonly MenuOption<Value>[];
  /** Makes the options radio buttons. Omit it for a menu of actions. */
  selection?: { value: Value | null | undefined };
  onSelect: (value: Value) => void;
}

export function Menu<Value>({
  title,
  anchorRef,
  options,
  selection,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query);
  const matches = foldedQuery
    ? options.filter(({ label, caption = '' }) =>
        foldText(`${label} ${caption}`).includes(foldedQuery),
      )
    : options;

  function selectOption(value: Value): void {
    onClose();
    if (selection) {
      onSelect(value);
    } else {
      setTimeout(() => onSelect(value), ACTION_DELAY_MS);
    }
  }

  return (
    <Popover title={title} anchorRef={anchorRef} onClose={onClose}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField value={query} onChangeText={setQuery} />
      )}
      <FlatList
        role={selection && 'radiogroup'}
        data={matches}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={option => String(option.value)}
        ListEmptyComponent={
          <Text color="inkMuted" style={styles.empty}>
            {t('state.noMatches')}
          </Text>
        }
        renderItem={({ item: option }) => {
          const isSelected = selection && selection.value === option.value;
          return (
            <Touchable
              role={selection ? 'radio' : 'button'}
              aria-checked={isSelected}
              onPress={() => selectOption(option.value)}
              style={[
                styles.option,
                isSelected && { backgroundColor: colors.surface },
              ]}
            >
              {option.icon && <Icon name={option.icon} size={14} />}
              <View style={styles.optionText}>
                <Text variant={isSelected ? 'label' : 'body'}>
                  {option.label}
                </Text>
                {option.caption ? (
                  <Text variant="caption">{option.caption}</Text>
                ) : null}
              </View>
              {isSelected && <Icon name="check" size={14} color="accent" />}
            </Touchable>
          );
        }}
      />
    </Popover>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.band,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    outlineOffset: -2,
  },
  optionText: { flex: 1 },
  empty: { padding: SPACE.md },
});
