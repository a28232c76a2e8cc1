// Imports an SVG file as its text, like the server's bundle.
module.exports = {
  process: (source) => ({ code: `module.exports = ${JSON.stringify(source)};` }),
};
