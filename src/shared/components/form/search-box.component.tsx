import { MAX_NAME_LENGTH } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../button.component';
import { TextBox } from './text-box.component';

interface SearchBoxProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, ...inputProps }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      icon="search"
      accessibilityLabel={label}
      placeholder={label}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
