import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import type { PopoverProps } from './Popover';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  icon?: IconName;
  placeholder?: string;
  /** A filter pill: 44 high, with no visible label. */
  compact?: boolean;
  disabled?: boolean;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

interface Props extends PickerFieldProps {
  valueText: string | undefined;
  renderPicker: (popoverProps: PopoverProps) => ReactNode;
}

export function PickerField({
  valueText,
  placeholder,
  icon,
  compact,
  disabled,
  onClear,
  renderPicker,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  const text = valueText ?? placeholder ?? t('picker.choose');
  const isClearable = onClear !== undefined && valueText !== undefined;
  return (
    <Field hideLabel={compact} {...fieldProps}>
      <View ref={anchorRef} collapsable={false} style={styles.anchor}>
        <Touchable
          aria-label={`${label}: ${text}`}
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          style={[
            styles.pill,
            compact && styles.compact,
            isClearable && styles.clearable,
            disabled && styles.disabled,
            { borderColor: error ? colors.danger : colors.fieldEdge },
          ]}
        >
          {icon && <Icon name={icon} size={14} />}
          <Text
            variant={compact ? 'body' : 'title'}
            weight="regular"
            color={valueText !== undefined || compact ? 'ink' : 'inkMuted'}
            numberOfLines={1}
            style={styles.value}
          >
            {text}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={13} />}
        </Touchable>
        {isClearable && (
          <View style={styles.clear}>
            <IconButton
              variant="plain"
              color="inkMuted"
              icon="xmark"
              label={t('actions.clearField', { label })}
              disabled={disabled}
              onPress={onClear}
            />
          </View>
        )}
        {isOpen &&
          renderPicker({
            title: label,
            anchorRef,
            onClose: () => setIsOpen(false),
          })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  anchor: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  compact: {
    minHeight: SIZE.touch,
    gap: 6,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.md,
  },
  clearable: { paddingRight: SIZE.touch },
  disabled: { opacity: 0.45 },
  value: { flexGrow: 1, flexShrink: 1 },
  clear: { position: 'absolute', right: 2 },
});
