import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { useFormatters } from '../../../shared/formatters';
import type { ColorName } from '../../../shared/theme';

interface ExpenseAmountProps {
  amount: number;
  variant: 'keyFigure' | 'title' | 'rowTitle';
  color?: ColorName;
  /** Strikes through an amount that does not count towards the total. */
  isRejected?: boolean;
}

/** An amount on one line. It shrinks to fit, because a wrapped or cut number reads as another. */
export function ExpenseAmount({
  amount,
  variant,
  color,
  isRejected = false,
}: ExpenseAmountProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <AppText
      variant={variant}
      color={isRejected ? 'muted' : color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, isRejected && styles.rejected]}
    >
      {formatMoney(amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A fixed line height does not shrink with the font, so it can keep the text from ever fitting.
  amount: { lineHeight: undefined },
  rejected: { textDecorationLine: 'line-through' },
});
