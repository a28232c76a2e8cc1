// Jest compiles with SWC, which is much faster than Babel. It uses the first pattern that matches.
const SCRIPT_PATTERN = "\\.[jt]sx?$";
const TYPESCRIPT_PARSER = { syntax: "typescript", tsx: true };
const FLOW_PARSER = { syntax: "flow", jsx: true, all: true, components: true, enums: true };
// As in the bundle, a module is evaluated at its first use.
const ALL_IMPORTS = { patterns: ["."] };
const PACKAGE_IMPORTS = true;

function createTransform(parser, lazy) {
  const jsc = { parser, target: "es2022", transform: { react: { runtime: "automatic" } } };
  return ["@swc/jest", { jsc, module: { lazy }, sourceMaps: true, inlineSourcesContent: false }];
}

const SCRIPT_TRANSFORMS = {
  "/node_modules/(react-native|@react-native[^/]*)/.+\\.js$": createTransform(
    FLOW_PARSER,
    PACKAGE_IMPORTS,
  ),
  // The files of a package or of the tests' support can have side effects when they are imported.
  [`/(node_modules|tests)/.+${SCRIPT_PATTERN}`]: createTransform(
    TYPESCRIPT_PARSER,
    PACKAGE_IMPORTS,
  ),
  [SCRIPT_PATTERN]: createTransform(TYPESCRIPT_PARSER, ALL_IMPORTS),
};

exports.NODE_TRANSFORMS = {
  ...SCRIPT_TRANSFORMS,
  "\\.svg$": "<rootDir>/tests/support/svgTransform.cjs",
};

exports.createNativeTransforms = function createNativeTransforms(presetTransforms) {
  const { [SCRIPT_PATTERN]: babelTransform, ...assetTransforms } = presetTransforms;
  return { ...SCRIPT_TRANSFORMS, ...assetTransforms };
};
