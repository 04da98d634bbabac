import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../screens/render-app';
import { signInTestUser } from '../screens/sign-in';
import { createTestDevice } from '../screens/test-device';
import { createTestProject } from '../screens/test-projects';

/** Signs in and stores Farm North and then Farm South, both with the items of `projectOptions`. */
export async function createTwoProjects(services, projectOptions) {
  await signInTestUser(services, { plan: 'pro' });
  const north = await createTestProject(services, { ...projectOptions, name: 'Farm North' });
  const south = await createTestProject(services, { ...projectOptions, name: 'Farm South' });
  return [north, south];
}

export async function loadProject({ projects }, projectName = 'Farm North') {
  let content;
  await act(async () => {
    const { id } = (await projects.listProjects()).find(({ name }) => name === projectName);
    content = await projects.loadProjectContent(id);
  });
  return content;
}

/**
 * Opens the map, without a connection, for an account with one project. `prepare(services,
 * content)` can store further records.
 */
export async function renderOfflineProject({ prepare, ...projectOptions } = {}) {
  const device = createTestDevice();
  let content;
  const app = await renderApp({
    device,
    async prepare(services) {
      await signInTestUser(services);
      content = await createTestProject(services, projectOptions);
      await prepare?.(services, content);
      device.network.setOnline(false);
    },
  });
  await screen.findByRole('tab', { name: 'Map' });
  return { ...app, content };
}
