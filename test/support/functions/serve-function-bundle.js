// The entry of a worker thread that serves the function bundle at `workerData` and posts its port.
const { parentPort, workerData } = require('node:worker_threads');
const { http } = require('@google-cloud/functions-framework');
const { getTestServer } = require('@google-cloud/functions-framework/testing');

http('api', require(workerData).api);
const server = getTestServer('api');
server.keepAliveTimeout = 0;
server.listen(0, '127.0.0.1', () => parentPort.postMessage(server.address().port));
