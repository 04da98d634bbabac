import { screen } from '@testing-library/react-native';
import { renderApp } from './render-app';
import { signInTestUser } from './sign-in';
import { createTestProject } from './test-projects';
import { pressButton } from './user-actions';

/** Signs in, stores a project as `createTestProject` does, and opens it from the Projects tab. */
export async function renderProject({ device, plan, ...projectOptions } = {}) {
  let account;
  let content;
  const app = await renderApp({
    device,
    url: '/projects',
    prepare: async (services) => {
      account = await signInTestUser(services, { plan });
      content = await createTestProject(services, projectOptions);
      await services.sync.syncNow();
    },
  });
  await pressButton(new RegExp(content.project.name));
  await screen.findByRole('tab', { name: 'Documents' });
  return { ...app, account, content };
}

/** Opens the Projects tab of the account with `email` on a new device, after its first sync. */
export function renderSecondDevice(email) {
  return renderApp({
    url: '/projects',
    prepare: async (services) => {
      await signInTestUser(services, { email });
      await services.sync.syncNow();
    },
  });
}
