import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { createTestProject } from '../../support/screens/test-projects';
import { pressButton, pressButtonAsSecondTap } from '../../support/screens/user-actions';

const UPDATE_ERROR = { code: 'update-required', message: 'formatVersion=1', details: {} };

function renderWithProject(url, projectOptions, editProject) {
  return renderApp({
    url,
    prepare: async (services) => {
      await signInTestUser(services);
      const content = await createTestProject(services, projectOptions);
      await services.sync.syncNow();
      await editProject?.(services, content);
    },
  });
}

function stubSyncResponse(createResponse) {
  return ({ network }) => {
    network.intercept = (request, send) =>
      request.url.endsWith('/sync') ? createResponse() : send();
  };
}

async function deleteItems({ records }, { notes, attachments }) {
  for (const { id } of [...notes, ...attachments]) {
    await records.deleteRecord(id);
  }
}

describe('sync summary', () => {
  test('offers the archive of a project whose document is on this device only', async () => {
    await renderWithProject('/projects', {}, async (services, { project }) => {
      services.network.setOnline(false);
      await services.cacheFiles.writeFile('deed.pdf', 'deed');
      const uri = services.cacheFiles.getUri('deed.pdf');
      await services.attachments.addAttachment(project.id, {
        type: 'document',
        fileName: 'Deed.pdf',
        mime: 'application/pdf',
        uri,
      });
    });
    await pressButton('Offline');

    await pressButton(/1 file/);

    expect(await screen.findByRole('heading', { name: /archive/i })).toBeOnTheScreen();
  });

  test('says that the app needs an update', async () => {
    await renderWithProject(
      '/sync',
      {},
      stubSyncResponse(() => Response.json({ error: UPDATE_ERROR }, { status: 426 })),
    );

    await pressButton('Sync now');

    expect(await screen.findByText('Update needed')).toBeOnTheScreen();
  });

  test('does not call a server failure offline', async () => {
    await renderWithProject(
      '/sync',
      {},
      stubSyncResponse(() => new Response('Bad gateway', { status: 502 })),
    );

    await pressButton('Sync now');

    expect(await screen.findByText('Sync failed')).toBeOnTheScreen();
  });
});

describe('Recently deleted', () => {
  test('shows a photo as a thumbnail', async () => {
    await renderWithProject('/recently-deleted', { photoCount: 1 }, deleteItems);

    expect(await screen.findByRole('img', { name: 'photo-1.jpg' })).toBeOnTheScreen();
  });

  test('frees a file after "Delete now" is confirmed', async () => {
    const { device } = await renderWithProject('/recently-deleted', { photoCount: 1 }, deleteItems);

    await pressButton('Delete now');
    await pressButton('Delete');

    await screen.findByText('Nothing to restore');
    expect(device.documentFiles.files.size).toBe(0);
  });

  test('restores one item on a double tap', async () => {
    const { services } = await renderWithProject(
      '/recently-deleted',
      { notes: ['Gate', 'Hedge'] },
      deleteItems,
    );
    await pressButton('Restore');
    await screen.findByRole('button', { name: 'Restore' });

    await pressButtonAsSecondTap('Restore');

    await act(() => services.sync.syncNow());
    expect(screen.getAllByRole('button', { name: 'Restore' })).toHaveLength(1);
  });

  test('restores a project that was active when the plan lapsed without the Paywall', async () => {
    await renderApp({
      url: '/recently-deleted',
      prepare: async (services) => {
        await signInTestUser(services, { plan: 'pro' });
        await createTestProject(services);
        const { project } = await createTestProject(services, { name: 'Farm South' });
        services.network.setOnline(false);
        services.clock.offsetMs =
          services.session.getState().entitlement.planExpiresAt - Date.now() + 1000;
        await services.records.deleteRecord(project.id);
      },
    });

    await pressButton('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});
