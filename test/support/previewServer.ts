// Builds the production web bundle and serves it, for scripts that run outside Playwright's test runner.

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { chromium, type BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './chromium';
import { Phone } from './phone';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

export type OpenPhone = (options?: BrowserContextOptions) => Promise<Phone>;

export async function runWithPreview<Result>(task: (openPhone: OpenPhone) => Promise<Result>) {
  execFileSync('npm', ['run', '-s', 'build'], { cwd: DEV_DIRECTORY, stdio: 'pipe' });
  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'))).listen(0, 'localhost');
  await once(server, 'listening');
  const baseURL = `http://localhost:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    return await task(
      async (options) => new Phone(await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, ...options })),
    );
  } finally {
    await browser.close();
    server.close();
  }
}
