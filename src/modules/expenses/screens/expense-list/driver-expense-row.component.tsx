import { toVietnamTime, type Expense } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Row } from '../../../../shared/components/layout.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { spacing } from '../../../../shared/theme';
import { selectIsRecordUnsynced, useAppSelector } from '../../../outbox';
import { ExpenseRow } from '../../components/expense-row.component';
import { ExpenseStatusBadge } from '../../components/expense-status-badge.component';
import { RejectionReasonNotice } from '../../components/review-notices.component';

export function DriverExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: expenseId, orderId, spentAt, note, status } = expense;
  const isUnsynced = useAppSelector(state => selectIsRecordUnsynced(state, expenseId));

  return (
    <Touchable
      onPress={() => navigation.navigate('ExpenseDetail', { orderId, expenseId })}
      style={styles.row}
    >
      <ExpenseRow
        expense={expense}
        subtitle={[toVietnamTime(spentAt), note].filter(Boolean).join(' · ')}
        badge={<ExpenseStatusBadge status={status} />}
      >
        {isUnsynced && (
          <Row gap="xs">
            <Icon name="cloud-upload-outline" size={15} color="warning" />
            <AppText variant="detailStrong" color="warning">
              {t('common.notSynced')}
            </AppText>
          </Row>
        )}
      </ExpenseRow>
      <RejectionReasonNotice expense={expense} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md },
});
