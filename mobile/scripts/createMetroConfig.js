const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SOURCE = path.join(__dirname, '../src');
const folderOf = (name) => path.dirname(require.resolve(`${name}/package.json`));

// These evaluate their imports at once, so that warming a screen up leaves nothing to evaluate at the tap.
const EAGER_FOLDERS = [
  SOURCE,
  path.join(__dirname, '../../packages/shared/src'),
  folderOf('react-native-gesture-handler'),
  folderOf('react-native-modal'),
];
// Except these, most of whose imports an ordinary start never uses.
const LAZY_FILES = ['App.tsx', 'loading/laterParts.ts', 'device/system/adapter.ts'].map((file) =>
  path.join(SOURCE, file),
);

function listEagerFiles() {
  return EAGER_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
  ).filter((file) => !LAZY_FILES.includes(file));
}

/** Expo's defaults, except that a module is evaluated when first used rather than when the app starts. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const blockList = Object.fromEntries(listEagerFiles().map((file) => [file, true]));
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  });
  return config;
};
