import type { Expense } from '@kilopost/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { ListCard } from '../../../shared/components/card.component';
import { Column } from '../../../shared/components/layout.component';
import { DetailRow } from '../../../shared/components/list-row.component';
import { spacing } from '../../../shared/theme';

const MAX_INLINE_TEXT_LENGTH = 32;

/** Long text goes below its label, because a right-aligned paragraph is hard to read. */
function FreeTextRow({ label, text }: { label: string; text: string }): ReactElement {
  if (text.length <= MAX_INLINE_TEXT_LENGTH) return <DetailRow label={label} value={text} />;
  return (
    <Column gap="xs" style={styles.paragraph}>
      <AppText color="secondary">{label}</AppText>
      <AppText>{text}</AppText>
    </Column>
  );
}

interface ExpenseDetailsCardProps {
  expense: Expense;
  /** DetailRows that come first. */
  children?: ReactNode;
}

/** The note, the reviewer and the rejection reason. Renders nothing when it has no row. */
export function ExpenseDetailsCard({
  expense: { note, status, reviewerName, reviewNote },
  children,
}: ExpenseDetailsCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (!children && note === null && status === 'pending') return null;
  return (
    <ListCard>
      {children}
      {note !== null && <FreeTextRow label={t('expenses.note')} text={note} />}
      {status !== 'pending' && reviewerName !== null && (
        <DetailRow label={t(`expenses.reviewedBy.${status}`)} value={reviewerName} />
      )}
      {reviewNote !== null && <FreeTextRow label={t('common.reason')} text={reviewNote} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: spacing.md },
});
