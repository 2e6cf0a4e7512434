import type { AssignmentIssue, StopInput } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { FieldErrorMessage } from '../../../../shared/components/form/field.component';
import { Row } from '../../../../shared/components/layout.component';
import { TimelineItem } from '../../../../shared/components/orders/timeline.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { MenuButton } from '../../components/menu-button.component';
import { describeStopRequirements } from '../../describe-stop';
import type { LegInput } from '../../order-content';
import { describeAssignmentIssue } from './describe-assignment-issue';
import { useLegListViewModel, type LegListViewModel } from './leg-list.view-model';
import { styles } from './order-form.style';

interface LegProps {
  leg: LegInput;
  viewModel: LegListViewModel;
}

function StopRow({ leg, stop, viewModel }: LegProps & { stop: StopInput }): ReactElement {
  const { t } = useTranslation();
  const stopNumber = viewModel.legs.flatMap(({ stops }) => stops).indexOf(stop) + 1;
  return (
    <TimelineItem stopNumber={stopNumber} progress="upcoming" isLast={stop === leg.stops.at(-1)}>
      <Row gap="xs" style={styles.stopRow}>
        <Touchable onPress={() => viewModel.editStop(leg, stop)} style={styles.stopSummary}>
          <AppText variant="rowTitle">{stop.name}</AppText>
          <AppText variant="detail" color="muted">
            {describeStopRequirements(t, stop)}
          </AppText>
        </Touchable>
        <MenuButton
          accessibilityLabel={t('dispatch.editor.stopMenu', { stopNumber })}
          title={stop.name}
          options={viewModel.listStopOptions(leg, stop)}
          style={styles.stopMenu}
        />
      </Row>
    </TimelineItem>
  );
}

function LegCard({ leg, viewModel, issue }: LegProps & { issue?: AssignmentIssue }): ReactElement {
  const { t } = useTranslation();
  const legNumber = viewModel.legs.indexOf(leg) + 1;
  const title = t('common.legTitle', { legNumber });
  return (
    <Card style={issue && styles.invalidLeg}>
      <Row justify="space-between">
        <AppText role="heading" variant="sectionLabel" color="muted">
          {title}
        </AppText>
        <MenuButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('dispatch.editor.legMenu', { legNumber })}
          title={title}
          options={viewModel.listLegOptions(leg)}
          style={styles.legMenu}
        />
      </Row>
      <View>
        {leg.stops.map(stop => (
          <StopRow key={stop.id} leg={leg} stop={stop} viewModel={viewModel} />
        ))}
        {issue && <FieldErrorMessage message={describeAssignmentIssue(t, issue)} />}
        {!issue && leg.stops.length === 0 && (
          <AppText variant="detail" color="muted">
            {t('dispatch.editor.emptyLegHint')}
          </AppText>
        )}
      </View>
      <Button
        label={t('dispatch.editor.addStop')}
        accessibilityLabel={t('dispatch.editor.addStopToLeg', { legNumber })}
        icon="add"
        variant="soft"
        isCompact
        onPress={() => viewModel.addStop(leg)}
      />
    </Card>
  );
}

export function LegList({
  assignmentIssues,
}: {
  assignmentIssues: AssignmentIssue[];
}): ReactElement {
  const { t } = useTranslation();
  const viewModel = useLegListViewModel();
  const missingStopIssues = assignmentIssues.filter(
    ({ reason }) => reason === 'pickup_missing' || reason === 'delivery_missing',
  );
  return (
    <>
      {viewModel.legs.map((leg, legIndex) => (
        <LegCard
          key={leg.id}
          leg={leg}
          viewModel={viewModel}
          issue={assignmentIssues.find(
            issue => issue.reason === 'empty_leg' && issue.legIndex === legIndex,
          )}
        />
      ))}
      {missingStopIssues.map(issue => (
        <FieldErrorMessage key={issue.reason} message={describeAssignmentIssue(t, issue)} />
      ))}
      <Button
        label={t('dispatch.editor.addLeg')}
        icon="add"
        variant="dashed"
        isCompact
        onPress={viewModel.addLeg}
      />
    </>
  );
}
