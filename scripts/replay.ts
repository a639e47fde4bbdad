// Plays every match timeline in a folder through the store, and prints one JSON line a match.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { bySide } from '@/game/types';

import { playMatch, resultOf } from './play-match';
import { Sideline } from './sideline';

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run replay -- FOLDER');
  process.exit(2);
}

for (const file of readdirSync(folder).filter((name) => name.endsWith('.json'))) {
  const app = new Sideline();
  const refused = playMatch(app, JSON.parse(readFileSync(join(folder, file), 'utf8')));
  console.log(JSON.stringify({ file, refused, ...bySide((side) => resultOf(app, side)) }));
}
