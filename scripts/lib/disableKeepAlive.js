// Preloaded into the Firebase CLI. With `--inspect-functions`, it sends a function's name over IPC
// and then the request over HTTP. On a reused connection the request can be read first, and then
// runs the previous function. A new connection is read one event loop iteration later.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
