/** Makes an asset module evaluate to the path of its file. */
module.exports = {
  process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }),
};
