/** A Babel plugin that gives Jest `require.context`, which Metro implements in the app. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (filename.includes('node_modules')) return;
      if (!call.get('callee').matchesPattern('require.context')) return;
      call.replaceWith(template.expression.ast`
        require('expo-router/internal/testing').requireContext(
          require('node:path').resolve(__dirname, ${call.node.arguments[0]}),
        )`);
    },
  },
});
