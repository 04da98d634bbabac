import { act, screen, waitFor } from '@testing-library/react-native';
import { PlanSvg } from '@/components/plan/plan-svg';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { writeEmulatorEntitlement } from '../../../dev/account/emulator-admin';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { createCornerRecordDraft, createParcelRow } from '../../support/project-fixtures';
import { renderApp } from '../../support/screens/render-app';
import { renderProject, renderSecondDevice } from '../../support/screens/render-project';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { createTestDevice } from '../../support/screens/test-device';
import { createTestProject } from '../../support/screens/test-projects';
import {
  enterText,
  pressButton,
  pressTab,
  selectMenuAction,
} from '../../support/screens/user-actions';
import { createTestLandData } from '../../support/test-land-data';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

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

  it('draws a thumbnail for a project that has only drawings', async () => {
    await renderApp({
      url: '/projects',
      prepare: async (services) => {
        await signInTestUser(services);
        await createTestProject(services, { drawings: [await createTestDrawingDraft()] });
      },
    });

    await waitFor(() => expect(screen.UNSAFE_queryAllByType(PlanSvg)).toHaveLength(1));
  });

  it('acceptance 5: blocks a 51st parcel with a limit message', async () => {
    const { services, openUrl } = await renderProject({
      parcels: await createParcelRow(50, { landData }),
    });

    await pressButton('Back');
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

  async function submitProjectName(name) {
    await renderProject();
    await selectMenuAction('Rename');
    await enterText('Project name', name);
    await pressButton('Save');
  }

  it('renames a project', async () => {
    await submitProjectName('Farm South');

    expect(await screen.findByRole('heading', { name: 'Farm South' })).toBeOnTheScreen();
  });

  it('refuses a name of 81 characters', async () => {
    await submitProjectName('x'.repeat(81));

    expect(await screen.findByText('Enter a name of 1 to 80 characters.')).toBeOnTheScreen();
  });

  it('restores a deleted project from Recently deleted', async () => {
    await renderProject({ parcels: await createParcelRow(1, { landData }) });
    await selectMenuAction('Delete project');
    await pressButton('Delete');
    await screen.findByText('No projects yet');

    await selectMenuAction('Recently deleted');
    await screen.findByText('Project · 30 days left');
    await pressButton('Restore');
    await screen.findByText('Nothing to restore');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Farm North/ })).toHaveTextContent(/1 parcel/);
  });
});

describe('a changed outline', () => {
  /** Resolves to a function that reads the area of the saved snapshot. */
  async function checkForChanges() {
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
    await selectMenuAction('Check for changes');
    await screen.findByText('10,200 m²');
    return async () =>
      (await services.savedParcels.getParcel(content.parcels[0].id)).snapshot.areaM2;
  }

  it('is reported without replacing the snapshot', async () => {
    const readSavedAreaM2 = await checkForChanges();

    expect(await readSavedAreaM2()).toBe(10_000);
  });

  it('replaces the snapshot after a confirmation', async () => {
    const readSavedAreaM2 = await checkForChanges();

    await pressButton('Replace saved outline');
    await pressButton('Continue');

    await screen.findByText('Unchanged');
    expect(await readSavedAreaM2()).toBe(10_200);
  });
});

describe('sync', () => {
  async function renderWithFailedFirstSync() {
    const { account } = await renderProject();
    const device = createTestDevice();
    const restoreEndpoint = device.network.cutOffEndpoint(syncEndpoint);
    await renderApp({
      device,
      url: '/projects',
      prepare: (services) => signInTestUser(services, account),
    });
    return restoreEndpoint;
  }

  it('does not present a failed first sync as an empty account', async () => {
    await renderWithFailedFirstSync();

    expect(await screen.findByText('Your projects have not loaded yet')).toBeOnTheScreen();
    expect(screen.queryByText('No projects yet')).not.toBeOnTheScreen();
  });

  it('lists the projects after a retry of the first sync', async () => {
    const restoreEndpoint = await renderWithFailedFirstSync();
    await pressButton('Try again');

    restoreEndpoint();

    expect(await screen.findByText('Farm North')).toBeOnTheScreen();
  });

  it('pulls when a project gains focus, and says that it was deleted elsewhere', async () => {
    const { device, account, content } = await renderProject();
    const { services } = await renderSecondDevice(account.email);
    await act(async () => {
      await services.records.deleteRecord(content.project.id);
      await services.sync.syncNow();
    });
    const { intercept } = device.network;
    device.network.intercept = async (request, send) =>
      request.url.endsWith(syncEndpoint.path)
        ? Response.json({
            refusals: [],
            changes: [],
            cursor: (await request.json()).cursor,
            hasMore: false,
          })
        : send();
    await renderApp({ device, url: '/projects', prepare: ({ sync }) => sync.syncNow() });
    await screen.findByRole('button', { name: /Farm North/ });
    await screen.findByRole('button', { name: 'Synced' });
    device.network.intercept = intercept;

    await pressButton(/Farm North/);

    expect(await screen.findByText(/This project was deleted/)).toBeOnTheScreen();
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

  it('moves the items of a refused project', async () => {
    const { services, account } = await renderProject({ plan: 'pro' });
    await act(() => writeEmulatorEntitlement(account.uid, { plan: 'free', planExpiresAt: null }));
    await act(async () => {
      const { id } = await services.projects.createProject('Farm South');
      await services.notes.addNote(id, 'Gate is locked');
    });

    await pressButton('Not synced');
    await screen.findByText(/The free plan syncs one project/);
    await pressButton('Move');
    await pressButton(/Farm North/);

    await screen.findByText('Moved');
    await pressButton('Back');
    await pressTab('Notes');
    expect(await screen.findByText('Gate is locked')).toBeOnTheScreen();
  });
});
