import type { ReviewExpense } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../../../shared/components/app-text.component';
import { Card } from '../../../../shared/components/card.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Row } from '../../../../shared/components/layout.component';
import { useFormatters } from '../../../../shared/formatters';
import { ExpenseRow } from '../../components/expense-row.component';
import { ExpenseStatusBadge } from '../../components/expense-status-badge.component';
import { ReviewFlags } from '../../components/review-flags.component';
import { RejectionReasonNotice } from '../../components/review-notices.component';

interface QueueCardProps {
  expense: ReviewExpense;
  onPress: () => void;
}

export function QueueCard({ expense, onPress }: QueueCardProps): ReactElement {
  const { formatShortTime } = useFormatters();
  return (
    <Card onPress={onPress}>
      <ExpenseRow
        expense={expense}
        subtitle={[formatShortTime(expense.spentAt), expense.note].filter(Boolean).join(' · ')}
        badge={<ExpenseStatusBadge status={expense.status} />}
      />
      <Row justify="space-between">
        <Row gap="xs" isFlexible>
          <Icon name="person-outline" size={15} />
          <AppText variant="detail" color="secondary" numberOfLines={1}>
            {expense.driver.fullName}
          </AppText>
        </Row>
        <AppText variant="detailStrong" color="secondary">
          {expense.orderCode}
        </AppText>
      </Row>
      <ReviewFlags expense={expense} isPossibleDuplicate={expense.possibleDuplicate !== null} />
      <RejectionReasonNotice expense={expense} />
    </Card>
  );
}
