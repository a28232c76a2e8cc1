// SWC is much faster than Babel, which compiles only the packages that need Expo's preset.
// Jest uses the first pattern that matches.
const TEST_PATTERN = "/tests/.+\\.js$";
const SOURCE_PATTERN = "^(?!.*/node_modules/).+\\.js$";
const PLAIN_PACKAGE_PATTERN =
  "/node_modules/(@react-navigation|react-native-screens|react-native-svg)/.+\\.[jt]sx?$";
const PRESET_BABEL_PATTERN = "\\.[jt]sx?$";

function createSwcTransform(lazy) {
  const jsc = {
    target: "es2022",
    parser: { syntax: "typescript", tsx: true },
    transform: { react: { runtime: "automatic" } },
  };
  return ["@swc/jest", { jsc, module: { lazy } }];
}

const PROJECT_TRANSFORMS = {
  // Only packages are lazy here, because a support file can register hooks when it is imported.
  [TEST_PATTERN]: createSwcTransform(true),
  // As in the bundle, a module is evaluated at its first use.
  [SOURCE_PATTERN]: createSwcTransform({ patterns: ["."] }),
};

exports.NODE_TRANSFORMS = {
  ...PROJECT_TRANSFORMS,
  "\\.svg$": "<rootDir>/tests/support/svgTransform.cjs",
};

exports.createNativeTransforms = function createNativeTransforms(presetTransforms, platform) {
  const babelOptions = {
    babelrc: false,
    configFile: false,
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
    presets: [["babel-preset-expo", { lazyImports: true }]],
  };
  return {
    ...PROJECT_TRANSFORMS,
    [PLAIN_PACKAGE_PATTERN]: createSwcTransform({ patterns: ["."] }),
    ...presetTransforms,
    [PRESET_BABEL_PATTERN]: ["babel-jest", babelOptions],
  };
};
