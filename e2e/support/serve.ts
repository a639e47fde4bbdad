import { serveBuild } from '../../scripts/web-build';

export default function setUp() {
  const server = serveBuild(process.env.E2E_BUILD ?? 'dist', Number(process.env.E2E_PORT ?? 4173));
  return () => void server.close();
}
