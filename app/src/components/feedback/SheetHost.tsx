import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';

import { useStores } from '../../store/StoresContext';
import { Fill } from '../layouts/Boxes';

/** Sheets are drawn here, over `children`. */
export const SheetHost = ({ children }: PropsWithChildren) => (
  <BottomSheetModalProvider>
    <Behind>{children}</Behind>
  </BottomSheetModalProvider>
);

// TalkBack knows no modal view, so what a sheet covers has to hide itself.
const Behind = observer(({ children }: PropsWithChildren) => {
  const isCovered = useStores().ui.openSheets > 0;
  return (
    <Fill
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Fill>
  );
});
