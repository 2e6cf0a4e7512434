import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../app-text.component';
import { Icon } from '../icon.component';
import { Column, Row } from '../layout.component';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  errorMessage?: string;
}

export function FieldErrorMessage({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText role="alert" variant="detail" color="danger">
        {message}
      </AppText>
    </Row>
  );
}

/** The label above, and the hint or error below, any input. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column style={styles.field}>
      <AppText variant="detailStrong" color="secondary">
        {label}
      </AppText>
      {children}
      {errorMessage ? <FieldErrorMessage message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  // The padding shrinks by the added border width, so the text does not move.
  focused: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { alignItems: 'flex-start' },
});
