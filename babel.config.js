/** zip.js tells Metro to leave an `import()` of optional codecs as it is, and Hermes cannot compile one. */
const refuseImportCalls = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      if (parentPath.get('arguments.0').isStringLiteral()) return;
      parentPath.replaceWith(template.expression.ast`Promise.reject(new Error('No codec can be loaded'))`);
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: (path) => Boolean(path?.includes('@zip.js')), plugins: [refuseImportCalls] }],
};
