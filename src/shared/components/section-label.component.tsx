import type { ReactElement } from 'react';
import { spacing } from '../theme';
import { AppText } from './app-text.component';
import { Row } from './layout.component';

interface SectionLabelProps {
  label: string;
  detail?: string;
}

export function SectionLabel({ label, detail }: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" style={{ marginTop: spacing.xs }}>
      <AppText role="heading" variant="sectionLabel" color="muted">
        {label}
      </AppText>
      {detail ? (
        <AppText variant="detail" color="muted">
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}
