/** Reads the product's own source, for tests that must hold for all of it. */
import ts from 'typescript';

export const productFiles = () =>
  Object.fromEntries(
    ['src', 'web', 'domain', 'functions/src', 'scripts']
      .flatMap(folder => ts.sys.readDirectory(folder, ['.ts', '.tsx']))
      .map(file => [file, ts.sys.readFile(file)]),
  );

/** `where` for both `where(…)` and `query.where(…)`. */
export const nameOf = ({expression}) => (expression.name ?? expression).text;

export function placeOf(node) {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

export function unreadable(node) {
  throw new Error(
    `${placeOf(node)}: can't tell what "${node.getText()}" is. Write it out in place.`,
  );
}

/** `files` holds each file's text by its name. Imports are not followed. */
export function parse(files) {
  const options = {noResolve: true, noLib: true, types: []};
  const host = ts.createCompilerHost(options, true);
  host.readFile = name => files[name];
  const program = ts.createProgram(Object.keys(files), options, host);
  const checker = program.getTypeChecker();

  function constantOf(node) {
    const declaration =
      ts.isIdentifier(node) && checker.getSymbolAtLocation(node)?.valueDeclaration;
    const isConstant =
      declaration &&
      ts.isVariableDeclaration(declaration) &&
      declaration.parent.flags & ts.NodeFlags.Const;
    return isConstant ? declaration.initializer : undefined;
  }

  /** What an expression can be, through conditions and the file's constants and one-line functions. */
  function alternatives(node) {
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node))
      return alternatives(node.expression);
    if (ts.isConditionalExpression(node))
      return [node.whenTrue, node.whenFalse].flatMap(alternatives);
    const meant = ts.isCallExpression(node) ? constantOf(node.expression)?.body : constantOf(node);
    return meant ? alternatives(meant) : [node];
  }

  return {
    alternatives,
    /** Every string that an expression can be. */
    texts: node =>
      alternatives(node).map(each => (ts.isStringLiteralLike(each) ? each.text : unreadable(each))),
    /** Calls of functions and methods with these names, each before the calls inside it. */
    callsOf(...names) {
      const calls = [];
      const visit = node => {
        if (ts.isCallExpression(node) && names.includes(nameOf(node))) calls.push(node);
        ts.forEachChild(node, visit);
      };
      program.getSourceFiles().forEach(visit);
      return calls;
    },
  };
}
