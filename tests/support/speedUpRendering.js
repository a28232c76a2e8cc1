function mockProductionBuild(moduleName) {
  const environment = jest.replaceProperty(process.env, "NODE_ENV", "production");
  let productionModule;
  jest.isolateModules(() => {
    productionModule = jest.requireActual(moduleName);
  });
  environment.restore();
  return productionModule;
}

// React's development build captures a stack for each element that it creates.
jest.mock("react/jsx-runtime", () => mockProductionBuild("react/jsx-runtime"));
jest.mock("react", () => ({
  ...jest.requireActual("react"),
  createElement: mockProductionBuild("react").createElement,
}));

// Each export is a getter that calls `require`, and Jest resolves the path again on every call.
jest.mock("react-native", () => {
  const cache = {};
  return new Proxy(jest.requireActual("react-native"), {
    get: (exports, name) => (cache[name] ??= exports[name]),
  });
});
