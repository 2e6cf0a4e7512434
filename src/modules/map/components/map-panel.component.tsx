import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../../shared/theme';

interface MapPanelProps {
  /** The bottom safe area, where nothing below the panel covers it. */
  bottomInset?: number;
  children: ReactNode;
}

/** The card below a map. It scrolls once large text would leave the map too little room. */
export function MapPanel({ bottomInset = 0, children }: MapPanelProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.md + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    maxHeight: '60%',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
