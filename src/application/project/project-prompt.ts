import { createScreenPrompt } from '../account/screen-prompt';

/** Lets an action wait for the Choose Project screen. */
export interface ProjectPrompt {
  /** Resolves, once the screen has closed, to the chosen project's id or to null. */
  requestProject(openScreen: () => void): Promise<string | null>;
  selectProject(projectId: string): void;
  notifyClosed(): void;
}

export function createProjectPrompt(): ProjectPrompt {
  const screenPrompt = createScreenPrompt();
  let selectedProjectId: string | null = null;
  return {
    async requestProject(openScreen) {
      const wasShown = await screenPrompt.showScreen(() => {
        selectedProjectId = null;
        openScreen();
      });
      return wasShown ? selectedProjectId : null;
    },
    selectProject(projectId) {
      selectedProjectId = projectId;
    },
    notifyClosed: screenPrompt.notifyClosed,
  };
}
