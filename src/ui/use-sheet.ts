import { createContext, useState } from 'react';
import type { ActionSheetRef } from 'react-native-actions-sheet';

export interface Sheet {
  open(): void;
  /**
   * Resolves once the modal is gone. Await it before navigating, showing a toast, or opening
   * another sheet or a picker: iOS cannot present while a modal is being dismissed.
   */
  close(): Promise<void>;
  isClosing(): boolean;
  /** Called by `BottomSheet`. */
  attachView(view: ActionSheetRef | null): void;
  /** Called by `BottomSheet`. */
  notifyClosed(): void;
}

/** The sheet that contains the calling component. */
export const SheetContext = createContext<Sheet | null>(null);

/** UIKit dismisses the view controller asynchronously after React unmounts the modal. */
const NATIVE_DISMISSAL_MS = 100;

function createSheet(): Sheet {
  let view: ActionSheetRef | null = null;
  const closeResolvers: (() => void)[] = [];
  return {
    open: () => view?.show(),
    close: () =>
      new Promise((resolve) => {
        if (view?.isOpen()) {
          closeResolvers.push(resolve);
          view.hide();
        } else {
          resolve();
        }
      }),
    isClosing: () => closeResolvers.length > 0,
    attachView: (nextView) => {
      view = nextView;
    },
    notifyClosed: () => {
      for (const resolve of closeResolvers.splice(0)) {
        setTimeout(resolve, NATIVE_DISMISSAL_MS);
      }
    },
  };
}

/** Returns the stable controller of one `BottomSheet`. */
export function useSheet(): Sheet {
  const [sheet] = useState(createSheet);
  return sheet;
}
