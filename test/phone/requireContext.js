/** A Babel plugin that gives Jest the `require.context` that Metro has. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const [folder] = call.get('arguments');
      if (!call.get('callee').matchesPattern('require.context') || !folder.isStringLiteral())
        return;
      call.replaceWith(template.expression.ast`
        require('expo-router/build/testing-library/require-context-ponyfill').default(
          require('node:path').resolve(__dirname, ${folder.node}),
        )`);
    },
  },
});
