import { act, screen, waitFor } from '@testing-library/react-native';
import { MemoryMediaStore } from '../../../dev/project/memory-media-store';
import { renderApp } from '../../support/screens/render-app';
import { renderProject, renderSecondDevice } from '../../support/screens/render-project';
import { createTestDevice } from '../../support/screens/test-device';
import { enterText, pressButton, pressTab } from '../../support/screens/user-actions';
import { createTestDrawingDraft } from '../../support/test-parcels';

describe('photos', () => {
  it('acceptance 11: removes a deleted photo locally and after sync', async () => {
    const { account } = await renderProject({ photoCount: 1 });
    await pressTab('Photos');
    await pressButton('Photo 1');

    await pressButton('Delete Photo 1');
    await pressButton('Delete');
    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Synced' });

    await renderSecondDevice(account.email);
    await pressButton(/Farm North/);
    await pressTab('Photos');
    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('says on each device where a photo is while there is no media store', async () => {
    const { device, account } = await renderProject();
    device.photoPicker.queuePhoto();
    await pressTab('Photos');

    await pressButton('Take photo');
    expect(await screen.findByText('On this device only')).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Synced' });

    await renderSecondDevice(account.email);
    await pressButton(/Farm North/);
    await pressTab('Photos');
    expect(await screen.findByText('On another device')).toBeOnTheScreen();
  });

  it('shows the media store’s refusal on the photo', async () => {
    const mediaStore = new MemoryMediaStore();
    mediaStore.setMode('refuse');
    await renderProject({ device: createTestDevice({ mediaStore }), photoCount: 1 });

    await pressTab('Photos');

    expect(await screen.findByText('Upload refused')).toBeOnTheScreen();
  });

  it('keeps the readable photos of a selection', async () => {
    const { photoPicker } = (await renderProject()).device;
    photoPicker.queuePhoto();
    photoPicker.queueUnreadablePhoto();
    photoPicker.queuePhoto();
    await pressTab('Photos');

    await pressButton('Choose photos');

    expect(await screen.findByText(/Photos added: 2 of 3/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
  });

  it('shows a caption after a restart', async () => {
    const { device, content } = await renderProject({ photoCount: 1 });
    await pressTab('Photos');
    await pressButton('Photo 1');
    await pressButton('Add a caption');
    await enterText('Caption', 'Stone by the gate');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Stone by the gate' });

    await renderApp({ device, url: `/project/${content.project.id}` });
    await pressTab('Photos');

    expect(await screen.findByText('Stone by the gate')).toBeOnTheScreen();
  });

  it('offers Settings when camera access is denied', async () => {
    const { device } = await renderProject();
    device.photoPicker.isCameraAllowed = false;
    await pressTab('Photos');

    await pressButton('Take photo');
    await pressButton('Open Settings');

    expect(device.linking.openSettingsCount).toBe(1);
  });
});

describe('notes', () => {
  async function openNewNote(projectOptions) {
    const app = await renderProject(projectOptions);
    await pressTab('Notes');
    await pressButton('Add note');
    return app;
  }

  it('keeps text typed offline when the app is killed in the editor', async () => {
    const { device, content } = await openNewNote();
    device.network.setOnline(false);
    await enterText('Note', 'Stone under the hedge');
    await screen.findByText('Saved on this phone');

    await renderApp({ device, url: `/project/${content.project.id}` });
    await pressTab('Notes');

    expect(await screen.findByText('Stone under the hedge')).toBeOnTheScreen();
  });

  it('loads no geometry while the user types', async () => {
    const { services } = await openNewNote({ drawings: [await createTestDrawingDraft()] });
    await enterText('Note', 'Stone');
    await screen.findByText('Saved on this phone');
    const getDrawing = jest.spyOn(services.drawings, 'getDrawing');

    await enterText('Note', 'Stone under the hedge');
    await act(() => services.sync.syncNow());

    expect(getDrawing).not.toHaveBeenCalled();
  });

  it('lists a new note when its editor closes', async () => {
    await openNewNote();
    await enterText('Note', 'Stone under the hedge');
    await screen.findByText('Saved on this phone');

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Stone under the hedge/ })).toBeOnTheScreen();
  });

  it('keeps the text of a failed save and saves it on a retry', async () => {
    const { device } = await openNewNote();
    device.disk.availableBytes = 0;
    await enterText('Note', 'Stone under the hedge');
    await screen.findByText(/this phone's storage is full/);

    device.disk.availableBytes = Infinity;
    await pressButton('Try again');

    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Stone under the hedge')).toBeOnTheScreen();
  });
});

describe('documents', () => {
  it('opens an added document through the share sheet under its own name', async () => {
    const { device } = await renderProject();
    device.filePicker.queueFile('Deed 1987.pdf', '%PDF-1.7', 'application/pdf');
    await pressTab('Documents');
    await pressButton('Add document');

    await pressButton(/^Deed 1987.pdf/);

    await waitFor(() =>
      expect(device.shareSheet.sharedFiles).toMatchObject([
        { fileName: 'Deed 1987.pdf', mime: 'application/pdf' },
      ]),
    );
  });
});
