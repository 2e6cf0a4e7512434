import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DesktopPage } from './desktop-page.component';
import { SystemBars } from './system-bars.component';
import { SystemDialogHost } from './system-dialog-host.component';

const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_PHONE_WIDTH = 375;

/** The insets of an iPhone 14, and of a small Android phone with gesture navigation. */
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 16, left: 0 };

/** A phone-sized window shows `children`. A wider one embeds this page in a phone-sized iframe. */
export function Preview({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  if (width > MAX_PHONE_WIDTH) return <DesktopPage />;

  const insets = width >= MIN_NOTCHED_PHONE_WIDTH ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <div id="app">{children}</div>
        <SystemBars />
        <SystemDialogHost />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
