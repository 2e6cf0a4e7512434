import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDeviceServices } from '../../../core/device-services.context';
import { Button } from '../../../shared/components/button.component';
import { showToast } from '../../../shared/components/toast.component';
import { useAsyncTask } from '../../../shared/hooks/use-async-task';
import { listNavigationUrls, openFirstUrl, type Destination } from '../navigation-links';

interface NavigateButtonProps {
  stop: Destination;
  /** `primary` is a screen's main action; `secondary` is a compact button inside content. */
  variant?: 'primary' | 'secondary';
  isFlexible?: boolean;
}

export function NavigateButton({
  stop,
  variant = 'primary',
  isFlexible,
}: NavigateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { externalLinks } = useDeviceServices();
  const { runTask: openNavigationApp } = useAsyncTask(async () => {
    const isOpened = await openFirstUrl(externalLinks, listNavigationUrls(stop, Platform.OS));
    if (!isOpened) showToast(t('map.noNavigationApp'), 'error');
  });

  return (
    <Button
      label={t('map.navigate')}
      icon="navigate"
      variant={variant === 'primary' ? 'primary' : 'outline'}
      isCompact={variant === 'secondary'}
      isFlexible={isFlexible}
      onPress={openNavigationApp}
    />
  );
}
