// Fails if a production bundle was built from any file of frontend/dev.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

for (const platform of ['ios', 'android']) {
  const directory = join('frontend/dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8'));
  const ownSources = sources.filter(
    (path) => path.includes('frontend/') && !path.includes('node_modules'),
  );
  const devSources = ownSources.filter((path) => path.includes('frontend/dev/'));

  if (ownSources.length === 0 || devSources.length > 0) {
    console.error(
      `platform=${platform}: ${ownSources.length} app sources, dev sources: [${devSources}]`,
    );
    process.exit(1);
  }
  console.log(`${platform}: ${ownSources.length} app sources, none from frontend/dev`);
}
