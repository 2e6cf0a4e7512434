import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Column } from '../../../../shared/components/layout.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { colors } from '../../../../shared/theme';
import { styles } from './stop-form.style';

interface SignatureSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function SignatureSwitch({ isOn, onChange }: SignatureSwitchProps): ReactElement {
  const { t } = useTranslation();
  const label = t('dispatch.stop.signatureRequired');
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.switchRow}
    >
      <Column isFlexible>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="detail" color="muted">
          {t('dispatch.stop.signatureHint')}
        </AppText>
      </Column>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          thumbColor={colors.card}
          trackColor={{ true: colors.primary, false: colors.inputBorder }}
        />
      </View>
    </Touchable>
  );
}
