import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { NotSyncedBadge } from '../../../../shared/components/badge.component';
import { Icon, IconCircle, type IconName } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { spacing } from '../../../../shared/theme';
import { selectIsRecordUnsynced, useAppSelector } from '../../../outbox';

const ICON_SIZE = 42;

interface TaskRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isDone: boolean;
  /** What the task has saved so far. */
  records: { id: string }[];
  onPress?: () => void;
  /** Shown below the row, aligned with its text. */
  children?: ReactNode;
}

export function TaskRow({
  icon,
  title,
  subtitle,
  isDone,
  records,
  onPress,
  children,
}: TaskRowProps): ReactElement {
  const isUnsynced = useAppSelector(state =>
    records.some(({ id }) => selectIsRecordUnsynced(state, id)),
  );

  const summary = (
    <Row gap="md" style={styles.summary}>
      <IconCircle
        name={isDone ? 'checkmark' : icon}
        tone={isDone ? 'success' : 'primary'}
        size={ICON_SIZE}
      />
      <Column isFlexible>
        <Row isWrapping style={styles.titleRow}>
          <AppText variant="rowTitle">{title}</AppText>
          {isUnsynced && <NotSyncedBadge />}
        </Row>
        <AppText variant="detail" color="muted">
          {subtitle}
        </AppText>
      </Column>
      {onPress && <Icon name="chevron-forward" />}
    </Row>
  );

  return (
    <View>
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      {children ? (
        <Row isWrapping style={styles.details}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  // As high as its badge, so that the rows below do not move when a sync ends.
  titleRow: { minHeight: 24 },
  details: { marginLeft: ICON_SIZE + spacing.md, paddingBottom: spacing.md },
});
