import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/app-text.component';
import { Button } from '../../../shared/components/button.component';
import { Icon } from '../../../shared/components/icon.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { OptionSheet } from '../../../shared/components/sheets/option-sheet.component';
import { Sheet } from '../../../shared/components/sheets/sheet.component';
import { useLanguageSelection } from '../../../shared/i18n/language';
import { LANGUAGES } from '../../../shared/i18n/resources';

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const selectLanguage = useLanguageSelection();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = LANGUAGES.map(({ code, name }) => ({
    label: name,
    isSelected: code === i18n.language,
    onSelect: () => selectLanguage(code),
  }));

  return (
    <>
      <ListRow
        title={t('profile.language')}
        titleVariant="input"
        leading={<Icon name="language-outline" size={22} color="secondary" />}
        trailing={
          <AppText color="secondary">{options.find(option => option.isSelected)?.label}</AppText>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('profile.language')}
          options={options}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function LocationUseRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('common.locationUseTitle')}
        titleVariant="input"
        leading={<Icon name="shield-checkmark-outline" size={22} color="secondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('common.locationUseTitle')} onClose={() => setIsSheetOpen(false)}>
          <AppText variant="input" color="secondary">
            {t('common.locationUseStatement')}
          </AppText>
          <Button
            label={t('common.close')}
            variant="neutral"
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
