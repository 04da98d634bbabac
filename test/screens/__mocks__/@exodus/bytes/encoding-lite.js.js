// Loads the real library as on a phone. Beside Node's Buffer, it would take Expo's UTF-8-only
// TextDecoder for a native one.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
module.exports = jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
