import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A control inside the pill's right end, such as a plain IconButton. */
  trailing?: ReactNode;
  /** 44 high instead of 52. */
  compact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  icon,
  trailing,
  compact,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.fieldEdge;
  const borderColor = error ? colors.danger : validBorderColor;
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.pill,
          compact && styles.compact,
          inputProps.multiline && styles.multilinePill,
          isFocused && styles.focused,
          { borderColor, outlineColor: borderColor },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={14} color="inkMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.inkMuted}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multilineInput,
            {
              color:
                inputProps.editable === false ? colors.inkMuted : colors.ink,
            },
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: SIZE.touch + 2, paddingRight: 0 },
  multilinePill: { borderRadius: RADIUS.card },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.md,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inputAfterIcon: { paddingLeft: SIZE.touch },
  multilineInput: {
    minHeight: 112,
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
  },
});
