const { name, slug, experiments } = require('../app.json').expo;

// The root config's plugin and asset paths are relative, and do not resolve from this directory.
module.exports = { name, slug, experiments, web: { favicon: '../assets/icon.png' } };
