const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const UI_LAYERS = ["./screens", "./navigation", "./components"];
const APP_LAYERS = [...UI_LAYERS, "./hooks", "./data", "./device", "./utils", "./theme"];
const SHIPPED_CODE = [...APP_LAYERS, "./domain", "./functions", "./App.js", "./index.js"];

function restrictPackages(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "screenshots/"] },
  expoConfig,
  {
    rules: {
      "no-empty": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      // These rules parse every dependency; the bundlers report the same errors.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": ["error", { commonjs: true, ignore: ["^[^.]"] }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: SHIPPED_CODE, from: ["./dev", "./tests", "./scripts"] },
            { target: "./domain", from: APP_LAYERS },
            { target: "./functions", from: APP_LAYERS.filter((layer) => layer !== "./theme") },
            // The server's pages use the app's palette, which imports nothing.
            { target: "./functions", from: "./theme", except: ["./colors.js"] },
            { target: [...APP_LAYERS, "./domain"], from: "./functions" },
            { target: "./data", from: [...UI_LAYERS, "./hooks", "./device"] },
            { target: "./hooks", from: [...UI_LAYERS, "./device"] },
            { target: UI_LAYERS, from: "./device" },
            { target: "./components", from: ["./screens", "./navigation"] },
          ],
        },
      ],
    },
    settings: { "import/ignore": ["node_modules"] },
  },
  restrictPackages(["domain/**"], ["react", "react-*", "firebase/*", "firebase-*", "expo-*"]),
  restrictPackages(["data/**"], ["react", "react-*", "expo-*"]),
  restrictPackages(["{screens,navigation,components,hooks}/**"], ["firebase/*"]),
  {
    // Triggers use defineTrigger, which ignores a migration's writes.
    ...restrictPackages(["functions/**"], ["firebase-functions/**/firestore"]),
    ignores: ["functions/src/shared/defineTrigger.js", "functions/src/account/eraseBusiness.js"],
  },
  {
    files: ["{scripts,functions,dev,tests}/**", "**/*.cjs"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
  {
    // A batch evaluates a support module once, so its hooks and mocks would reach the wrong files.
    files: ["tests/support/**"],
    // The set-up files, and the modules that setUpNativeTests.js imports for their hooks.
    ignores: [
      "tests/support/{setUp*,nativeModuleMocks,speedUpRendering}.js",
      "tests/support/{app,appTime,interruptions,tapBlocker}.js",
    ],
    rules: {
      "no-restricted-syntax": [
        "error",
        "Program > ExpressionStatement > CallExpression[callee.name=/^(before|after)(All|Each)$/]",
        "CallExpression[callee.object.name='jest'][callee.property.name='mock']",
      ],
    },
  },
]);
