import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { createCertificate } from '../certificate';
import { createPageHandler } from '../fixtures/handlers';
import { SAMPLE_LINKS } from '../fixtures/sampleLinks';
import { listenOnLoopback } from '../fixtures/startSiteServer';

async function runCommand(args: string[], { input = '', env = {} } = {}) {
  const child = spawn('npm', ['run', '-s', 'check-link', '--', ...args], {
    env: { ...process.env, ...env },
  });
  child.stdin.end(input);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  const lines = stdout.split('\n').filter(Boolean);
  return { results: lines.map((line) => JSON.parse(line)), stderr, exitCode };
}

it('prints a line for each argument, in order', async () => {
  const { results } = await runCommand([SAMPLE_LINKS.ok.url, 'javascript:alert(1)']);
  expect(results).toEqual([
    expect.objectContaining({ status: 'done', redirectCount: 2, pageTitle: 'Tips' }),
    { inputUrl: 'javascript:alert(1)', error: 'Only web links can be checked.' },
  ]);
});

it('prints a line for each line of standard input, taking the first link of each', async () => {
  const input = 'See a.example/1 or b.example/2\r\n\r\nc.example/3';
  const { results } = await runCommand(['--offline'], { input });
  expect(results.map(({ inputUrl }) => inputUrl)).toEqual([
    'https://a.example/1',
    '',
    'https://c.example/3',
  ]);
});

it('prints what the URL alone shows with --offline', async () => {
  const { results } = await runCommand(['--offline', 'http://a.example/?fbclid=1']);
  expect(results).toEqual([
    {
      inputUrl: 'http://a.example/?fbclid=1',
      cleanedUrl: 'http://a.example/',
      removedParams: ['fbclid'],
      warnings: [expect.objectContaining({ code: 'HTTP_ONLY' })],
    },
  ]);
});

it('rejects a code that cannot be allowed', async () => {
  expect(await runCommand(['--allow', 'UNSAFE_SCHEME'])).toMatchObject({
    results: [],
    stderr: expect.stringContaining('--allow takes SINGLE_USE_LINK or PRIVATE_ADDRESS'),
    exitCode: 2,
  });
});

it('reaches an allowed private server that NODE_EXTRA_CA_CERTS trusts', async () => {
  const { key, cert } = await createCertificate(['127.0.0.1']);
  const server = https.createServer({ key, cert }, createPageHandler('Private'));
  const { host, port } = await listenOnLoopback(server);
  const directory = mkdtempSync(path.join(tmpdir(), 'check-link-'));
  const env = { NODE_EXTRA_CA_CERTS: path.join(directory, 'ca.pem') };
  writeFileSync(env.NODE_EXTRA_CA_CERTS, cert);
  try {
    const { results } = await runCommand(['--allow', 'PRIVATE_ADDRESS', `${host}:${port}`], {
      env,
    });
    expect(results).toMatchObject([{ isSecure: true, pageTitle: 'Private' }]);
  } finally {
    server.close();
    rmSync(directory, { recursive: true });
  }
});
