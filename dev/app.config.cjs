const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
} = require("../app.config.cjs");

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["android", "ios", "web"],
};
