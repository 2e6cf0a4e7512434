import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { Row } from '../../../shared/components/layout.component';
import { Touchable } from '../../../shared/components/touchable.component';
import { useLanguageSelection } from '../../../shared/i18n/language';
import { LANGUAGES } from '../../../shared/i18n/resources';

export function LanguageSwitch(): ReactElement {
  const { i18n } = useTranslation();
  const selectLanguage = useLanguageSelection();

  return (
    <Row role="radiogroup" justify="center" gap="xl">
      {LANGUAGES.map(({ code, name }) => {
        const isSelected = code === i18n.language;
        return (
          <Touchable
            key={code}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectLanguage(code)}
            style={styles.option}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'primary' : 'secondary'}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', justifyContent: 'center' },
});
