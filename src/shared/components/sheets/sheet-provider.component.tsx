import { PortalProvider } from '@gorhom/portal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Column } from '../layout.component';
import { ConfirmationProvider } from './confirmation.component';
import { OpenSheetCountContext } from './sheet.component';

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <ConfirmationProvider>
          {/* Without collapsable={false}, toggling aria-hidden would re-parent the native screens. */}
          <Column isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
            {children}
          </Column>
        </ConfirmationProvider>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}
