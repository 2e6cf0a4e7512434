import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, spacing, typography } from '../../theme';
import { MAX_FONT_SCALE } from '../app-text.component';
import { Icon, type IconName } from '../icon.component';
import { inputBoxStyles } from './field.component';

export interface TextBoxProps extends TextInputProps {
  accessibilityLabel: string;
  icon?: IconName;
  /** A control at the right edge of the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  inputRef?: (input: TextInput | null | undefined) => void;
}

/** A bordered text input without a visible label. Forms use TextField. */
export function TextBox({
  icon,
  trailing,
  isInvalid,
  inputRef,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A bottom sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;

  return (
    <View
      style={[
        inputBoxStyles.box,
        isFocused && inputBoxStyles.focused,
        isInvalid && inputBoxStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color={isFocused ? 'primary' : 'muted'} />}
      <Input
        ref={inputRef}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 92,
    maxHeight: 180,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.sm },
});
