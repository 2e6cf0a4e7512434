import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../../core/session.context';
import { AppText } from '../../../shared/components/app-text.component';
import { Card } from '../../../shared/components/card.component';
import { Column, Row } from '../../../shared/components/layout.component';
import { colors, radii } from '../../../shared/theme';

/** A Vietnamese person is addressed by the given name, which is the last word of the full name. */
function getGivenNameInitial(fullName: string): string {
  return fullName.charAt(fullName.lastIndexOf(' ') + 1).toUpperCase();
}

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { fullName, role, vehiclePlate } = useUser();

  return (
    <Card>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="inverse" allowFontScaling={false}>
            {getGivenNameInitial(fullName)}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText variant="header">{fullName}</AppText>
          <AppText color="secondary">
            {[t(`profile.role.${role}`), vehiclePlate].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
