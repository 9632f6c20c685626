// A browser runs worklets as plain functions. A tablet copies them to another runtime, where these faults end the app.
import { resolve } from 'node:path';

import ts from 'typescript';

/** Their callbacks become worklets without a directive. */
const HOOKS = /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)$/;

const hasDirective = (node) => node?.body?.statements?.[0]?.expression?.text === 'worklet';
const isWorklet = (node) =>
  ts.isFunctionLike(node) &&
  (hasDirective(node) || (ts.isCallExpression(node.parent) && HOOKS.test(node.parent.expression.getText())));
const isOwn = (node) => !node.getSourceFile().fileName.includes('node_modules');

function faultsIn(program) {
  const checker = program.getTypeChecker();
  const faults = [];
  function judge(name, worklet) {
    const symbol = checker.getSymbolAtLocation(name);
    const declaration = (symbol?.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol)
      ?.valueDeclaration;
    if (!declaration || !isOwn(declaration) || ts.findAncestor(declaration, (node) => node === worklet))
      return;
    const file = worklet.getSourceFile();
    const place = `${file.fileName.split('/').pop()}: ${name.text}`;
    if (!hasDirective(declaration.initializer ?? declaration)) faults.push(`${place} is no worklet`);
    // The compiler turns each worklet into a constant that captures what it calls, so none is hoisted.
    else if (
      declaration.getSourceFile() === file &&
      declaration.parent === worklet.parent &&
      declaration.pos > worklet.pos
    )
      faults.push(`${place} is defined too late`);
  }
  function visit(node, outer) {
    const worklet = outer ?? (isWorklet(node) ? node : null);
    if (worklet && ts.isCallExpression(node) && ts.isIdentifier(node.expression))
      judge(node.expression, worklet);
    ts.forEachChild(node, (child) => visit(child, worklet));
  }
  for (const file of program.getSourceFiles().filter(isOwn)) visit(file, null);
  return faults;
}

/** The app's own modules, without the libraries' types. */
function programOf(paths, readFile = ts.sys.readFile) {
  const options = {
    noResolve: true,
    noLib: true,
    jsx: ts.JsxEmit.Preserve,
    paths: { '@/*': [resolve('src/*')] },
  };
  return ts.createProgram(paths, options, {
    ...ts.createCompilerHost(options),
    getSourceFile: (path) => ts.createSourceFile(path, readFile(path), ts.ScriptTarget.Latest, true),
  });
}

test('worklets call only worklets that are defined before them', () => {
  expect(faultsIn(programOf(ts.sys.readDirectory(resolve('src'), ['.ts', '.tsx'])))).toEqual([]);
});

test('that check follows imports, and finds both faults', () => {
  const format = resolve('src/domain/format.ts');
  const source = `import { countOf } from '@/domain/format';
    function first() { 'worklet'; second(); }
    function second() { 'worklet'; first(); }
    useAnimatedStyle(() => countOf());`;
  const program = programOf([resolve('a.ts'), format], (path) =>
    path === format ? ts.sys.readFile(path) : source,
  );
  expect(faultsIn(program)).toEqual(['a.ts: second is defined too late', 'a.ts: countOf is no worklet']);
});
