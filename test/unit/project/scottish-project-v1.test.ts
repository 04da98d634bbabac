import { readFileSync } from 'node:fs';
import { describe, it } from 'vitest';
import { importArchive } from '@/application/archive/import-archive';
import { upgradeStorageFormat } from '@/database/storage-format';
import storedContent from '../../fixtures/scottish-project-v1/expected-content.json';
import files from '../../fixtures/scottish-project-v1/files.json';
import keyValues from '../../fixtures/scottish-project-v1/key-values.json';
import { startProjectDevice } from '../../support/project-device';
import { interruptAtEveryWrite } from '../../support/project-fixtures';
import {
  expectCorrectedScottishParcel,
  expectUnchangedOtherItems,
} from '../../support/scottish-project-v1';
import { installStoredFixture } from '../../support/stored-fixture';

async function installStore() {
  const device = await startProjectDevice();
  await installStoredFixture(device, keyValues, files);
  return { device };
}

async function launchAndLoad({ device }) {
  await upgradeStorageFormat(device);
  await device.restart();
  return device.projects.loadProjectContent(storedContent.project.id);
}

async function openStore() {
  return launchAndLoad(await installStore());
}

async function openArchive() {
  const device = await startProjectDevice();
  const bytes = new Uint8Array(
    readFileSync('test/fixtures/scottish-project-v1/archive.merestone.zip'),
  );
  device.filePicker.queueFile('Farm.zip', bytes);
  const project = await importArchive(
    device,
    await device.filePicker.pickFile(),
    async () => undefined,
  );
  return device.projects.loadProjectContent(project.id);
}

describe.each([
  ['a store', openStore],
  ['an archive', openArchive],
])('%s of format version 1', (_description, openContent) => {
  it('gets the registered Scottish corners, with the corner record attached', async () => {
    expectCorrectedScottishParcel(await openContent());
  });

  it('keeps every other item unchanged', async () => {
    expectUnchangedOtherItems(await openContent());
  });

  it('is not shifted again when it is imported once more', async () => {
    const { projects } = await startProjectDevice();

    const { id } = await projects.importProject(await openContent(), () => null);

    expectCorrectedScottishParcel(await projects.loadProjectContent(id));
  });
});

it('shifts a Scottish parcel once although the migration is interrupted at any write', () =>
  interruptAtEveryWrite({
    setUp: installStore,
    operation: ({ device }) => upgradeStorageFormat(device),
    verify: async (context) => expectCorrectedScottishParcel(await launchAndLoad(context)),
  }));
