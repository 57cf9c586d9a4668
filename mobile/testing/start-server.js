const { fork } = require('node:child_process');
const path = require('node:path');

/** The screens are tested against the real server, which runs beside Jest on an in-memory database. */
module.exports = async () => {
  const server = fork(path.join(__dirname, '../../server/testing/serve-samples.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.sampleServer = server;
  process.env.SAMPLES = await new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The sample server did not start.')));
  });
};
