// The preset turns every asset into the same number. Fonts and samples must be found again.
module.exports = {
    process: (source, path) => ({ code: `module.exports = ${JSON.stringify(`bundled:${path}`)};` }),
};
