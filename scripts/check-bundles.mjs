// Fails if a production bundle holds development code or unused data, or exceeds its size budget.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'frontend/dist';
const MAX_BUNDLE_BYTES = 7_700_000;
// Five weights of Outfit, and Ionicons.
const MAX_FONT_COUNT = 6;

const FORBIDDEN_SOURCE_PATTERNS = [
  /frontend\/dev\//,
  /date-fns\/locale\/(?!_lib\/|en-US|zh-TW)/,
  /@formatjs\/[^/]+\/locale-data\/(?!(en|zh|zh-Hant)\.js)/,
  /zod\/v\d\/locales\/(?!en\.)/,
  /libphonenumber-js\/metadata\.(?!min\.)/,
  /@react-native-vector-icons\/(?!common\/|ionicons\/)/,
  /@expo\/vector-icons\//,
  // The entry points that import every module of their package.
  /node_modules\/date-fns\/index\./,
  /react-native-paper\/(lib\/[^/]+|src)\/index\./,
  // The CSS parser behind `react-native-svg/css`.
  /node_modules\/css-tree\//,
];

function readOutputJson(path) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function inspectBundle({ bundle, assets }) {
  return {
    byteCount: statSync(join(OUTPUT_DIRECTORY, bundle)).size,
    fontCount: assets.filter(({ ext }) => ['ttf', 'otf'].includes(ext)).length,
    sources: readOutputJson(`${bundle}.map`).sources,
  };
}

function listViolations({ byteCount, fontCount, sources }) {
  const violations = FORBIDDEN_SOURCE_PATTERNS.flatMap((pattern) => {
    const source = sources.find((path) => pattern.test(path));
    return source ? [`source=${source} matches the forbidden pattern=${pattern}`] : [];
  });
  if (!sources.some((path) => path.includes('frontend/src/'))) {
    violations.push('the source map has no source in frontend/src');
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`byteCount=${byteCount} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  if (fontCount > MAX_FONT_COUNT) {
    violations.push(`fontCount=${fontCount} exceeds MAX_FONT_COUNT=${MAX_FONT_COUNT}`);
  }
  return violations;
}

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const bundle = inspectBundle(fileMetadata[platform]);
  console.log(`${platform}: ${bundle.byteCount} bytes, ${bundle.fontCount} fonts`);
  for (const violation of listViolations(bundle)) {
    console.error(`platform=${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
