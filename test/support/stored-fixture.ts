/** Writes a fixture's keys, and its files from base64, to the storage of `device`. */
export async function installStoredFixture({ keyValueStore, documentFiles }, keyValues, files) {
  for (const [key, value] of Object.entries(keyValues)) {
    await keyValueStore.setItem(key, value);
  }
  for (const [path, base64] of Object.entries(files)) {
    await documentFiles.writeFile(path, new Uint8Array(Buffer.from(base64, 'base64')));
  }
}
