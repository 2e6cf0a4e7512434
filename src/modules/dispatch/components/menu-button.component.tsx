import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../../shared/components/button.component';
import {
  OptionSheet,
  type SheetOption,
} from '../../../shared/components/sheets/option-sheet.component';

interface MenuButtonProps {
  icon?: 'ellipsis-vertical' | 'ellipsis-horizontal';
  accessibilityLabel: string;
  title: string;
  options: SheetOption[];
  style?: StyleProp<ViewStyle>;
}

export function MenuButton({
  icon = 'ellipsis-vertical',
  title,
  options,
  ...buttonProps
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} color="secondary" onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <OptionSheet title={title} options={options} onClose={() => setIsOpen(false)} />}
    </>
  );
}
