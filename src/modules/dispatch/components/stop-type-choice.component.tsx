import { STOP_TYPES, type StopType } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/chip.component';
import { Row } from '../../../shared/components/layout.component';
import { STOP_TYPE_APPEARANCES } from '../../../shared/components/orders/status-badges.component';

interface StopTypeChoiceProps {
  value: StopType;
  onChange: (type: StopType) => void;
}

export function StopTypeChoice({ value, onChange }: StopTypeChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('dispatch.stop.type')} isWrapping>
      {STOP_TYPES.map(type => (
        <Chip
          key={type}
          icon={STOP_TYPE_APPEARANCES[type].icon}
          label={t(`common.stopType.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  );
}
