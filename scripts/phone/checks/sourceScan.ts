import { parseSync, traverse, type NodePath } from '@babel/core';

/** What a source file names and says, leaving out its comments and types. */
export function scanSource(file: string, code: string) {
  /** Globals as `name`, members as `object.name` or `.name`, imports as `{name}`. */
  const names = new Set<string>();
  const strings: string[] = [];

  const ast = parseSync(code, {
    filename: file,
    configFile: false,
    parserOpts: {
      plugins: file.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
    },
  });
  if (!ast) {
    throw new Error(`Could not parse ${file}`);
  }

  function addMember({ node }: NodePath) {
    if ('property' in node && node.property.type === 'Identifier') {
      names.add(`.${node.property.name}`);
      if ('object' in node && node.object.type === 'Identifier') {
        names.add(`${node.object.name}.${node.property.name}`);
      }
    }
  }

  traverse(ast, {
    TSType: type => type.skip(),
    Program: ({ scope }) =>
      Object.keys(scope.globals).forEach(name => names.add(name)),
    MemberExpression: addMember,
    OptionalMemberExpression: addMember,
    ImportSpecifier({ node: { imported } }) {
      names.add(`{${'name' in imported ? imported.name : imported.value}}`);
    },
    StringLiteral({ node }) {
      strings.push(node.value);
    },
    TemplateLiteral({ node }) {
      strings.push(node.quasis.map(part => part.value.raw).join('?'));
    },
  });
  return { names, strings };
}
