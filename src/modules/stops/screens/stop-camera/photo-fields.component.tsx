import { STOP_PHOTO_CATEGORIES } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE } from '../../../../shared/components/app-text.component';
import { Chip, ChipRow } from '../../../../shared/components/chip.component';
import { Notice } from '../../../../shared/components/notice.component';
import { colors, radii, sizes, spacing, typography } from '../../../../shared/theme';
import type { PhotoFormValues } from './stop-camera.view-model';

/** The category and the caption, on the camera's dark background. */
export function PhotoFields({ control }: { control: Control<PhotoFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: captionField, fieldState } = useController({ control, name: 'caption' });

  return (
    <>
      <ChipRow>
        {STOP_PHOTO_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`common.photoCategory.${category}`)}
            appearance="dark"
            isSelected={category === categoryField.value}
            onPress={() => categoryField.onChange(category)}
          />
        ))}
      </ChipRow>
      <TextInput
        accessibilityLabel={t('stops.photos.caption')}
        placeholder={t('stops.photos.captionPlaceholder')}
        placeholderTextColor={colors.darkMuted}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={captionField.value}
        onChangeText={captionField.onChange}
        style={styles.caption}
      />
      {fieldState.error && <Notice tone="danger" message={fieldState.error.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.darkSurface,
    fontSize: typography.input.fontSize,
    color: colors.inverse,
  },
});
