import { useState } from 'react';
import type { ActionSheetRef } from 'react-native-actions-sheet';

export interface Sheet {
  open(): void;
  /**
   * Resolves once the modal is gone. Await it before navigating, showing a toast, or opening
   * another sheet or a picker: iOS cannot present while a modal is being dismissed. Of several calls
   * during one closing animation only the first resolves, so a double tap acts once.
   */
  close(): Promise<void>;
  /** Called by `BottomSheet`. */
  attachView(view: ActionSheetRef | null): void;
  /** Called by `BottomSheet`. */
  notifyClosed(): void;
}

/** UIKit dismisses the view controller asynchronously after React unmounts the modal. */
const NATIVE_DISMISSAL_MS = 100;

function createSheet(): Sheet {
  let view: ActionSheetRef | null = null;
  let resolveClose: (() => void) | undefined;
  return {
    open: () => view?.show(),
    close: () =>
      new Promise((resolve) => {
        if (view?.isOpen()) {
          resolveClose ??= resolve;
          view.hide();
        } else {
          resolve();
        }
      }),
    attachView: (nextView) => {
      view = nextView;
    },
    notifyClosed: () => {
      if (resolveClose) {
        setTimeout(resolveClose, NATIVE_DISMISSAL_MS);
        resolveClose = undefined;
      }
    },
  };
}

/** Returns the stable controller of one `BottomSheet`. */
export function useSheet(): Sheet {
  const [sheet] = useState(createSheet);
  return sheet;
}
