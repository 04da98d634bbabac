import type { Page } from 'playwright-core';
import type { TFunction } from 'i18next';

export interface SceneTools {
  page: Page;
  /** Translates a key into the run's language, so that a scene works in every language. */
  t: TFunction;
  /** Loads a route, which restarts the app. Onboarding is already complete. */
  openUrl(path: string): Promise<void>;
  /** Presses the topmost visible control whose name contains `name`. */
  pressControl(
    name: string | RegExp,
    role?: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch',
  ): Promise<void>;
  /** Opens the developer menu and presses one of its rows. */
  runDevAction(name: string): Promise<void>;
  /** Saves the current screen in the light and the dark theme. */
  captureScreen(name: string): Promise<void>;
}

/** A file in `scenes/` exports `scenes`. Each starts on a new installation of the app. */
export type Scenes = Record<string, (tools: SceneTools) => Promise<void>>;
