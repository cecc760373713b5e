const { transformSync } = require('esbuild');

/** A Jest transformer from ES modules to CommonJS. */
module.exports = {
  process: (source) => transformSync(source, { format: 'cjs' }),
};
