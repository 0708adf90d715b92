const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilReady(metroUrl) {
  while (!(await fetch(`${metroUrl}/status`).catch(() => null))) {
    await sleep(250);
  }
}

/** Starts Metro on a free loopback port for the life of this process, and returns its URL. */
async function startMetro(projectDirectory) {
  const port = await findFreePort();
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', port],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  metro.on('exit', exitCode => process.exit(exitCode ?? 1));
  process.on('exit', () => metro.kill());
  const metroUrl = `http://localhost:${port}`;
  await waitUntilReady(metroUrl);
  return metroUrl;
}

module.exports = { startMetro };
