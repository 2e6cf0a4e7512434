import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../shared/components/app-text.component';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Header } from '../../../shared/components/header.component';
import { IconCircle, type IconName } from '../../../shared/components/icon.component';
import { Row } from '../../../shared/components/layout.component';
import { Screen } from '../../../shared/components/screen.component';
import { ErrorNotice } from '../../../shared/components/states.component';
import type { AsyncTask } from '../../../shared/hooks/use-async-task';

interface PasswordFormLayoutProps {
  title: string;
  icon: IconName;
  message: string;
  submitLabel: string;
  submission: AsyncTask;
  children: ReactNode;
}

export function PasswordFormLayout({
  title,
  icon,
  message,
  submitLabel,
  submission,
  children,
}: PasswordFormLayoutProps): ReactElement {
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={submitLabel}
            isLoading={submission.isRunning}
            onPress={submission.runTask}
          />
        </>
      }
    >
      <Card>
        <Row gap="md">
          <IconCircle name={icon} />
          <AppText color="secondary">{message}</AppText>
        </Row>
      </Card>
      {children}
    </Screen>
  );
}
