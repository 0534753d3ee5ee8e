const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A Babel plugin that rewrites the two forms that Metro resolves and Jest does not: `import()` and `require.context`. */
module.exports = function transformMetroSyntax({ template }) {
    function buildContext(filename, [{ value: directory }, , { pattern }]) {
        const loaders = readdirSync(path.resolve(filename, '..', directory), { recursive: true })
            .filter((file) => new RegExp(pattern).test(file))
            .map((file) => `'./${file}': () => require('${directory}/${file}')`);
        return template.expression.ast(
            `((loaders) => Object.assign((key) => loaders[key](), { keys: () => Object.keys(loaders) }))({${loaders}})`,
        );
    }

    /** As in Metro, a JSON or CommonJS module is its own default export. */
    function buildImport([specifier]) {
        return template.expression.ast`Promise.resolve()
            .then(() => require(${specifier}))
            .then((loaded) => (loaded.__esModule ? loaded : { ...loaded, default: loaded }))`;
    }

    return {
        visitor: {
            CallExpression(call, { filename }) {
                const callee = call.get('callee');
                if (callee.isImport()) {
                    call.replaceWith(buildImport(call.node.arguments));
                } else if (callee.matchesPattern('require.context') && !filename.includes('node_modules')) {
                    call.replaceWith(buildContext(filename, call.node.arguments));
                }
            },
        },
    };
};
