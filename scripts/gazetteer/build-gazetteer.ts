export async function buildGazetteer(assetDirectory: string): Promise<void> {}
