import { act, screen, waitFor } from '@testing-library/react-native';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { writeEmulatorEntitlement } from '../../../dev/account/emulator-admin';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { createCornerRecordDraft, createParcelRow } from '../../support/project-fixtures';
import { renderApp } from '../../support/screens/render-app';
import { renderProject } from '../../support/screens/render-project';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { enterText, pressButton, pressTab } from '../../support/screens/user-actions';
import { createTestLandData } from '../../support/test-land-data';
import { createRectangle, createTestParcel } from '../../support/test-parcels';

const landData = createTestLandData();

describe('Projects', () => {
  it('acceptance 4: lists a new project with 0 parcels after sign-in', async () => {
    await renderApp({ url: '/projects' });

    await pressButton('Create your first project');
    await completeSignIn();
    await enterText('Project name', 'Farm North');
    await pressButton('Create project');

    expect(await screen.findByRole('button', { name: /Farm North/ })).toHaveTextContent(
      /0 parcels/,
    );
  });

  it('acceptance 5: blocks a 51st parcel with a limit message', async () => {
    const { services, openUrl } = await renderProject({
      parcels: await createParcelRow(50, { landData }),
    });

    await pressButton('Add parcel from map');
    await openUrl(`/?countryCode=GB&inspireId=${DEMO_PARCELS.cottage.inspireId}`);
    await pressButton('Add to project');
    await screen.findByText('Choose a project');
    await pressButton(/Farm North/);

    expect(await screen.findByText(/A project holds up to 50 parcels/)).toBeOnTheScreen();
    expect(await services.savedParcels.listSummaries()).toHaveLength(50);
  });

  it('shows the Paywall for a second free project', async () => {
    await renderProject();
    await pressButton('Back');

    await pressButton('New project');

    expect(await screen.findByRole('heading', { name: 'Merestone Pro' })).toBeOnTheScreen();
  });

  it('renames a project once the name is valid', async () => {
    await renderProject();
    await pressButton('More actions');
    await pressButton('Rename');

    await enterText('Project name', 'x'.repeat(81));
    await pressButton('Save');
    expect(await screen.findByText('Enter a name of 1 to 80 characters.')).toBeOnTheScreen();
    await enterText('Project name', 'Farm South');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Farm South' })).toBeOnTheScreen();
  });

  it('restores a deleted project from Recently deleted', async () => {
    await renderProject({ parcels: await createParcelRow(1, { landData }) });
    await pressButton('More actions');
    await pressButton('Delete project');
    await pressButton('Delete');
    await screen.findByText('No projects yet');

    await pressButton('Recently deleted');
    await screen.findByText('Project · 30 days left');
    await pressButton('Restore');
    await screen.findByText('Nothing to restore');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Farm North/ })).toHaveTextContent(/1 parcel/);
  });

  it('reports a changed outline before replacing the snapshot', async () => {
    const { device, services, content } = await renderProject({
      parcels: [await createTestParcel({ landData })],
    });
    await act(() => services.preferences.updateState((state) => ({ ...state, areaUnit: 'm2' })));
    const parcel = await createTestParcel({
      landData,
      ring: createRectangle(530_000, 180_000, 100, 102),
    });
    const quota = { countryCode: 'GB', day: '2027-01-08', remainingViews: 5 };
    device.network.intercept = (request, send) =>
      request.url.endsWith(lookupParcelEndpoint.path) ? Response.json({ parcel, quota }) : send();
    const readSavedAreaM2 = async () =>
      (await services.savedParcels.getParcel(content.parcels[0].id)).snapshot.areaM2;

    await pressButton('More actions');
    await pressButton('Check for changes');
    expect(await screen.findByText('10,200 m²')).toBeOnTheScreen();
    expect(await readSavedAreaM2()).toBe(10_000);
    await pressButton('Replace saved outline');
    await pressButton('Continue');

    await screen.findByText('Unchanged');
    expect(await readSavedAreaM2()).toBe(10_200);
  });
});

describe('sync pill', () => {
  it('shows a server failure and syncs again on a tap', async () => {
    const { device } = await renderProject();
    const { intercept } = device.network;
    const error = { code: 'internal', message: 'injected failure', details: {} };
    device.network.intercept = (request, send) =>
      request.url.endsWith(syncEndpoint.path) ? Response.json({ error }, { status: 500 }) : send();
    await pressButton('Synced');

    await pressButton('Sync failed');
    device.network.intercept = intercept;

    expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  });

  it('explains a pull that a full disk stopped', async () => {
    const { account } = await renderProject();

    await renderApp({
      url: '/projects',
      prepare: async (services) => {
        services.network.intercept = (request, send) => {
          if (request.url.endsWith(syncEndpoint.path)) {
            services.disk.availableBytes = 0;
          }
          return send();
        };
        await signInTestUser(services, { email: account.email });
      },
    });

    expect(await screen.findByText(/this phone's storage is full/)).toBeOnTheScreen();
  });

  it('exports a refused corner record as text', async () => {
    const { device, services, content } = await renderProject({
      parcels: await createParcelRow(1, { landData }),
    });
    device.network.intercept = async (request, send) => {
      if (!request.url.endsWith(syncEndpoint.path)) {
        return send();
      }
      const { changes, cursor } = await request.json();
      const refusals = changes.map(({ record }) => ({ id: record.id, reason: 'project-deleted' }));
      return Response.json({ refusals, changes: [], cursor, hasMore: false });
    };
    const draft = createCornerRecordDraft(content.parcels[0].id);
    await act(() => services.cornerRecords.addCornerRecord(content.project.id, draft));

    await pressButton('Not synced');
    await screen.findByText(/Its project was deleted/);
    await pressButton('Export');

    await waitFor(() =>
      expect(device.shareSheet.sharedTexts[0]).toMatch(
        /^Corner 1: 51.500000, -0.120000\n.*: Found\nMarker: Stone\nUnder the hedge$/,
      ),
    );
  });

  it('leads to a refused project, whose items can be moved', async () => {
    const { services, account } = await renderProject({ plan: 'pro' });
    await writeEmulatorEntitlement(account.uid, { plan: 'free', planExpiresAt: null });
    await act(async () => {
      const { id } = await services.projects.createProject('Farm South');
      await services.notes.addNote(id, 'Gate is locked');
    });

    await pressButton('Not synced');
    await screen.findByText(/The free plan syncs one project/);
    await pressButton('Move');
    await pressButton(/Farm North/);

    await screen.findByText('Nothing needs your attention');
    await pressButton('Back');
    await pressTab('Notes');
    expect(await screen.findByText('Gate is locked')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  });
});
