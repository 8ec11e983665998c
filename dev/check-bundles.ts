/** Fails if a phone bundle in dist/ contains a module from dev/ or test/. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runScript } from './run-script';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const REQUIRED_MODULE = '/src/native/native-services.ts';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test)\/|^\/src\/.*__tests__\//;

function readModulePaths(platform: string): string[] {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

void runScript(() => {
  for (const platform of ['ios', 'android']) {
    const modulePaths = readModulePaths(platform);
    if (!modulePaths.includes(REQUIRED_MODULE)) {
      throw new Error(`The ${platform} source map does not list ${REQUIRED_MODULE}`);
    }
    const forbiddenPath = modulePaths.find((path) => FORBIDDEN_MODULE_PATTERN.test(path));
    if (forbiddenPath) throw new Error(`The ${platform} bundle contains ${forbiddenPath}`);
    console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
  }
});
