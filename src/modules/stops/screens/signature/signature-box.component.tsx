import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useDeviceServices } from '../../../../core/device-services.context';
import type { SignaturePadProps } from '../../../../core/services/views';
import { FieldErrorMessage } from '../../../../shared/components/form/field.component';
import { colors, radii, spacing } from '../../../../shared/theme';

interface SignatureBoxProps extends SignaturePadProps {
  errorMessage?: string;
}

/** Fills the remaining space once and then keeps that height, because a resize crops the strokes. */
export function SignatureBox({ errorMessage, ...padProps }: SignatureBoxProps): ReactElement {
  const { SignaturePad } = useDeviceServices();
  const [height, setHeight] = useState(0);

  function lockHeight(event: LayoutChangeEvent): void {
    if (height === 0) setHeight(event.nativeEvent.layout.height);
  }

  return (
    <View
      onLayout={lockHeight}
      style={[
        styles.box,
        height === 0 ? { flex: 1 } : { height },
        errorMessage !== undefined && styles.invalid,
      ]}
    >
      <SignaturePad {...padProps} />
      <View style={styles.baseline}>
        {errorMessage ? <FieldErrorMessage message={errorMessage} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 120,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: 0,
    minHeight: '25%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.chipBorder,
    pointerEvents: 'none',
  },
});
