// Jest awaits a set-up file only when `module.exports` is the function itself.
module.exports = require("./midnight.js").waitForBusinessMonth;
