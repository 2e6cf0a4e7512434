import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon } from './icon.component';
import { Column } from './layout.component';
import { Touchable } from './touchable.component';

interface RowContainerProps {
  children: ReactNode;
  onPress?: () => void;
}

function RowContainer({ children, onPress }: RowContainerProps): ReactElement {
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {children}
    </Touchable>
  );
}

interface ListRowProps {
  title: string;
  titleVariant?: 'rowTitle' | 'input';
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleVariant = 'rowTitle',
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactElement {
  return (
    <RowContainer onPress={onPress}>
      {leading}
      <Column isFlexible>
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle ? (
          <AppText variant="detail" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" />}
    </RowContainer>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  /** Shows the value as a link. */
  onPress?: () => void;
}

export function DetailRow({ label, value, onPress }: DetailRowProps): ReactElement {
  return (
    <RowContainer onPress={onPress}>
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={onPress ? 'primary' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
