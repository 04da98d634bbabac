/** Lets an action wait for a screen that it opens, and continue when the user leaves that screen. */
export interface ScreenPrompt {
  /**
   * Calls `openScreen` and resolves to true once the screen has closed. While the screen is open, a
   * further call resolves to false at once, so a double tap acts once.
   */
  showScreen(openScreen: () => void): Promise<boolean>;
  /** Called by the screen when it unmounts. */
  notifyClosed(): void;
}

export function createScreenPrompt(): ScreenPrompt {
  let resolveClosed: ((wasShown: boolean) => void) | null = null;
  return {
    showScreen: async (openScreen) => {
      if (resolveClosed) {
        return false;
      }
      openScreen();
      return new Promise((resolve) => {
        resolveClosed = resolve;
      });
    },
    notifyClosed: () => {
      resolveClosed?.(true);
      resolveClosed = null;
    },
  };
}
