/** The references of all documents below `parent`, which is a database or a document. */
export async function listDocuments(parent) {
  const references = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      references.push(reference, ...(await listDocuments(reference)));
    }
  }
  return references;
}
