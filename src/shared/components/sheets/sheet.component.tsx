import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../../core/required-context';
import { useAndroidBack } from '../../hooks/use-android-back';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../app-text.component';

const EXIT_ANIMATION = FadeOut.duration(120);

export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export interface SheetProps {
  title: string;
  /** Called when the user swipes the sheet away, taps outside it or presses Android back. */
  onClose: () => void;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

// The library's own handle and background announce themselves in English.
function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = useRequiredContext(OpenSheetCountContext, 'OpenSheetCountContext');
  useAndroidBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + spacing.xl}
          keyboardBlurBehavior="restore"
          backdropComponent={SheetBackdrop}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <AppText role="heading" variant="header">
                {title}
              </AppText>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.chipBorder,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
