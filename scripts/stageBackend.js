import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";

const ROOT_DIRECTORY = join(import.meta.dirname, "..");
const BACKEND_DIRECTORY = join(ROOT_DIRECTORY, "backend");
const EXCLUDED_PATH = /(^|[\\/])(tests|node_modules)$|\.test\.js$|\.env\.example$/;

/**
 * Copies the backend into `outputDirectory` as a package that installs outside the workspace: a
 * deploy uploads only that directory, so the domain package goes in as a tarball.
 */
export function stageBackend(outputDirectory) {
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(BACKEND_DIRECTORY, outputDirectory, {
    recursive: true,
    filter: (path) => !EXCLUDED_PATH.test(relative(BACKEND_DIRECTORY, path))
  });

  const packArguments = [
    "pack",
    "--json",
    "--workspace",
    "domain",
    "--pack-destination",
    outputDirectory
  ];
  const [{ filename }] = JSON.parse(execFileSync("npm", packArguments, { cwd: ROOT_DIRECTORY }));

  // Each dependency is pinned to the version that the tests ran against.
  const { packages } = readJson(join(ROOT_DIRECTORY, "package-lock.json"));
  const getVersion = (name) =>
    (packages[`backend/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version;
  const manifest = readJson(join(BACKEND_DIRECTORY, "package.json"));
  const dependencies = {
    ...Object.fromEntries(
      Object.keys(manifest.dependencies).map((name) => [name, getVersion(name)])
    ),
    "@fyraften/domain": `file:${filename}`
  };
  writeFileSync(
    join(outputDirectory, "package.json"),
    JSON.stringify({ ...manifest, dependencies }, null, 2)
  );
  return { dependencies, domainTarballPath: join(outputDirectory, filename) };
}

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}
