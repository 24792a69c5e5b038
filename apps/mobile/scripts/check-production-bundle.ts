// Fails if an exported production bundle contains a development or test module.
import { readProductionBundles } from './production-bundles';

const FORBIDDEN_MODULE = /\/(dev|test|testing|bench)\/|\.test\./;

for (const { platform, sourceMap } of readProductionBundles()) {
  const projectPaths = sourceMap.sources.filter(
    (modulePath) => !modulePath.includes('node_modules'),
  );
  const forbiddenPaths = projectPaths.filter((modulePath) => FORBIDDEN_MODULE.test(modulePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${projectPaths.length} project modules, none from dev or test`);
}
