// Exports the iOS and Android bundles, and fails when either holds development code.
import { exportBundles } from "./exportBundles.js";

const DEVELOPMENT_MODULE =
  /^\/?(\.\.\/)*(dev|e2e|benchmarks|backend|(mobile\/)?tests)\/|node_modules\/(react-native-web|react-dom)\//;
const DEVELOPMENT_TEXT = /@fyraften\.test|demo-fyraften/;

for (const { platform, byteCount, sourceMap } of exportBundles()) {
  const { sources, sourcesContent } = sourceMap;
  const offendingPaths = sources.filter(
    (path, index) => DEVELOPMENT_MODULE.test(path) || DEVELOPMENT_TEXT.test(sourcesContent[index])
  );

  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`
  );
  for (const path of offendingPaths)
    console.error(`${platform} bundle holds development code: ${path}`);
  if (offendingPaths.length > 0) process.exitCode = 1;
}
