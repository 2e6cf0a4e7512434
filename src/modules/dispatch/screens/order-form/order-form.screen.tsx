import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../core/api-error';
import { Button, IconButton } from '../../../../shared/components/button.component';
import { Header } from '../../../../shared/components/header.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import type { EditorSource } from '../../order-content';
import { ConflictSheet } from './conflict-sheet.component';
import { LegList } from './leg-list.component';
import { OrderFields } from './order-fields.component';
import { styles } from './order-form.style';
import { useOrderFormViewModel } from './order-form.view-model';

export function OrderFormScreen({ source }: { source: EditorSource | undefined }): ReactElement {
  const { t } = useTranslation();
  const { driver, assignmentIssues, submission, runningCommand, conflict } =
    useOrderFormViewModel(source);

  const header =
    source?.mode === 'edit' ? (
      <Header
        leading="close"
        title={t('dispatch.editor.editTitle')}
        subtitle={source.order.code}
        actions={
          <IconButton
            icon="trash-outline"
            color="danger"
            accessibilityLabel={t('dispatch.editor.deleteDraft')}
            onPress={() => submission.runTask('delete')}
          />
        }
      />
    ) : (
      <Header
        leading="close"
        title={t('dispatch.newOrder')}
        subtitle={source && t('dispatch.editor.copyOf', { code: source.order.code })}
      />
    );
  const errorCode = getErrorCode(submission.error);
  const footer = (
    <>
      {submission.error !== null && (
        <Notice
          tone="danger"
          title={t(`errors.${errorCode}`)}
          message={errorCode === 'network_unreachable' ? t('dispatch.editor.inputKept') : null}
        />
      )}
      <Row gap="md">
        <Button
          label={t('dispatch.editor.saveDraft')}
          variant="outline"
          isFlexible
          isLoading={runningCommand === 'draft'}
          onPress={() => submission.runTask('draft')}
        />
        <Button
          label={t('dispatch.editor.assign')}
          isFlexible
          isLoading={runningCommand === 'assign'}
          onPress={() => submission.runTask('assign')}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column gap="md" style={submission.isRunning && styles.locked}>
        <OrderFields driver={driver} assignmentIssues={assignmentIssues} />
        <LegList assignmentIssues={assignmentIssues} />
      </Column>
      {conflict && <ConflictSheet {...conflict} />}
    </Screen>
  );
}
