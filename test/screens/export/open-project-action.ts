import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { createTestProject } from '../../support/screens/test-projects';
import { pressButton } from '../../support/screens/user-actions';
import { createTestLandData } from '../../support/test-land-data';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

/** Opens a project of two parcels, a drawing, a note and a photo, and presses one of its actions. */
export async function openProjectAction(actionName, plan) {
  const landData = createTestLandData();
  const parcels = [
    await createTestParcel({ landData }),
    await createTestParcel({
      landData,
      inspireId: '10000002',
      ring: createRectangle(530_100, 180_000, 50),
    }),
  ];
  const drawings = [await createTestDrawingDraft()];
  const app = await renderApp({
    url: '/projects',
    prepare: async (services) => {
      await signInTestUser(services, { plan });
      await createTestProject(services, {
        parcels,
        drawings,
        notes: ['Hedge replanted'],
        photoCount: 1,
      });
    },
  });
  await pressButton(/Farm North/);
  await pressButton(actionName);
  return app;
}
