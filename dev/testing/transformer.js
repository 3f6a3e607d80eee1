/**
 * Jest's transformer for the app. With a cold cache, Babel alone takes minutes for each platform, so
 * files that need none of its plugins go through esbuild, and the platforms share their output.
 */
const babelJest = require('babel-jest');
const esbuild = require('esbuild');
const {createHash} = require('node:crypto');
const {existsSync, mkdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const writeFileAtomic = require('write-file-atomic');

/** React Native's own Flow sources, Flow elsewhere, native specs, hoisted mocks and worklets. */
const BABEL_PATH_PATTERN = /node_modules\/(react-native|@react-native)\//;
const BABEL_SOURCE_PATTERN =
  /@flow|codegenNative|jest\.mock|['"]worklet['"]|\buse(Animated\w+|DerivedValue)\b|\brunOnUI|\bscheduleOnUI|\bGesture\./;

const configurationHash = createHash('sha1')
  .update(readFileSync(__filename))
  .update(readFileSync(require.resolve('../../babel.config.js')))
  .update(readFileSync(require.resolve('../../package-lock.json')))
  .digest();

function needsBabel(source, filePath) {
  return BABEL_PATH_PATTERN.test(filePath) || BABEL_SOURCE_PATTERN.test(source);
}

function transformWithEsbuild(source, filePath, platform) {
  const extension = path.extname(filePath).slice(1);
  return esbuild.transformSync(source, {
    sourcefile: path.basename(filePath),
    loader: extension === 'js' ? 'jsx' : extension,
    format: 'cjs',
    sourcemap: !filePath.includes('/node_modules/'),
    jsx: 'automatic',
    supported: {'dynamic-import': false},
    define: {'process.env.EXPO_OS': JSON.stringify(platform)},
    tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
  });
}

/** Jest's own cache is per project; this one is for all projects. */
function readThroughCache(cacheDirectory, cacheKey, transform) {
  const cachePath = path.join(cacheDirectory, 'shared-transforms', cacheKey);
  if (!existsSync(cachePath)) {
    mkdirSync(path.dirname(cachePath), {recursive: true});
    writeFileAtomic.sync(cachePath, JSON.stringify(transform()), {
      fsync: false,
    });
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'));
}

function createTransformer({platform}) {
  const babel = babelJest.createTransformer({
    caller: {name: 'metro', bundler: 'jest', engine: 'hermes', platform},
  });

  function getCacheKey(source, filePath, {config, instrument}) {
    const relativePath = path.relative(config.rootDir, filePath);
    // Outside production, this variable is the only output that depends on the platform.
    const inlinedPlatform = source.includes('EXPO_OS') ? platform : null;
    return createHash('sha1')
      .update(configurationHash)
      .update(JSON.stringify([relativePath, instrument, inlinedPlatform]))
      .update(source)
      .digest('hex');
  }

  return {
    canInstrument: true,
    getCacheKey,
    process: (source, filePath, options) =>
      readThroughCache(
        options.config.cacheDirectory,
        getCacheKey(source, filePath, options),
        () =>
          options.instrument || needsBabel(source, filePath)
            ? babel.process(source, filePath, options)
            : transformWithEsbuild(source, filePath, platform),
      ),
  };
}

module.exports = {createTransformer};
