import { execSync } from 'node:child_process';
import { createServer, type Server } from 'node:http';

import serve from 'serve-handler';

/** Serves an exported web build on this machine only. Every route is the one page. */
export function serveBuild(folder: string, port: number): Server {
  const rewrites = [{ source: '**', destination: '/index.html' }];
  return createServer((request, response) => serve(request, response, { public: folder, rewrites })).listen(
    port,
    '127.0.0.1',
  );
}

/** How to start the browser: `CHROMIUM` if it is set, or the chromium on PATH. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath = process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
  return { executablePath, args: ['--disable-quic'] };
}
