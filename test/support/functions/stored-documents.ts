/** A new signed-in client whose account holds a fixture's `documents`, with geometry in base64. */
export async function createStoredAccount(server, documents) {
  const client = await server.createSignedInClient();
  for (const [path, fields] of Object.entries(documents)) {
    const geometry = fields.geometry && { geometry: Buffer.from(fields.geometry, 'base64') };
    await server.firestore
      .doc(`users/${client.account.uid}/${path}`)
      .set({ ...fields, ...geometry });
  }
  return client;
}

export async function installStoredLink({ firestore }, { linkId, link, base64ByPath }) {
  await firestore.doc(`links/${linkId}`).set(link);
  for (const [path, base64] of Object.entries(base64ByPath)) {
    await firestore.doc(path).set({ bytes: Buffer.from(base64, 'base64') });
  }
}
