import type { AssignmentIssue } from '@kilopost/domain';
import type { TFunction } from 'i18next';

export function describeAssignmentIssue(t: TFunction, issue: AssignmentIssue): string {
  return issue.reason === 'empty_leg'
    ? t('dispatch.editor.issues.empty_leg', { legNumber: issue.legIndex + 1 })
    : t(`dispatch.editor.issues.${issue.reason}`);
}
