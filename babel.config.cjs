module.exports = {
  presets: ["babel-preset-expo"],
  // Marks a module with an assignment instead of Object.defineProperty, in less bytecode.
  assumptions: { enumerableModuleMeta: true },
};
