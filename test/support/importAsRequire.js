/** A Babel plugin. Metro handles `import()` itself, but Jest runs CommonJS. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [source] = call.node.arguments;
      call.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${source}))`,
      );
    },
  },
});
