// Finds what would throw on a phone's UI thread, in the code that Babel really makes for a phone.
// There a worklet is a factory, which is called with everything that the worklet captures.

import { transformSync, traverse, type NodePath } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const UI_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];
/** Those of shared values and arrays. Any other method is a function of the JavaScript thread. */
const SAFE_METHODS = /^(get|set|find|some|filter|map|includes)$/;

const isFactory = (path: NodePath) =>
  path.isCallExpression() && /Factory$/.test(path.node.callee.id?.name ?? '');

function compile(code: string, filename: string): NodePath {
  const { ast } = transformSync(code, {
    filename,
    ast: true,
    code: false,
    babelrc: false,
    configFile: false,
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', platform: 'ios', engine: 'hermes', supportsStaticESM: true },
  });
  let program;
  traverse(ast, { Program: path => void (program = path) });
  program.scope.crawl();
  return program;
}

/** Gives the faults in a folder's TypeScript, and the number of worklets checked. */
export function workletFaults(folder: string): { faults: string[]; count: number } {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => /\.tsx?$/.test(name))
    .map(name => join(folder, name));
  const sources = new Map(files.map(file => [file, readFileSync(file, 'utf8')]));
  const programs = new Map<string, NodePath>();
  function programOf(file: string): NodePath {
    if (!programs.has(file)) programs.set(file, compile(sources.get(file), file));
    return programs.get(file);
  }

  function exportsWorklet(importer: string, source: string, name: string): boolean {
    const base = join(dirname(importer), source);
    const file = [`${base}.ts`, `${base}.tsx`, join(base, 'index.ts')].find(f => sources.has(f));
    if (!file) return UI_PACKAGES.includes(source);
    const program = programOf(file);
    const passedOn = program.node.body.find(
      node => node.source && node.specifiers?.some(({ exported }) => exported?.name === name),
    );
    if (passedOn) return exportsWorklet(file, passedOn.source.value, name);
    return mayBeCalled(file, program.scope.getBinding(name));
  }

  /** What a function is handed, whole or destructured, cannot be judged from here, and passes. */
  function mayBeCalled(file: string, { kind, path }): boolean {
    if (kind === 'module') {
      return exportsWorklet(file, path.parent.source.value, path.node.imported?.name);
    }
    if (kind === 'param' || path.node.id.type === 'ObjectPattern') return true;
    return path.isVariableDeclarator() && isFactory(path.get('init'));
  }

  function faultOfUse(file: string, outer, use: NodePath): string | null {
    const isCalled = (path: NodePath) => path.key === 'callee';
    if (use.findParent(parent => parent.isAssignmentPattern() && parent.listKey === 'params')) {
      return 'is captured by a default parameter';
    }
    if (isCalled(use)) return mayBeCalled(file, outer) ? null : 'is called, and is no worklet';
    let member = use;
    while (member.key === 'object') member = member.parentPath;
    const callsMethod = isCalled(member) && !SAFE_METHODS.test(member.node.property.name);
    return callsMethod ? 'has a method called that is no worklet' : null;
  }

  const faults: string[] = [];
  let count = 0;
  function check(file: string, factory: NodePath) {
    count++;
    const order = new Map<object, number>();
    programOf(file).traverse({ exit: ({ node }) => void order.set(node, order.size) });
    for (const [name, inner] of Object.entries(factory.get('callee').scope.bindings)) {
      const outer = factory.scope.getBinding(name);
      if (inner.kind !== 'param' || !outer || name.endsWith('_init_data')) continue;
      const together = outer.scope.getFunctionParent() === factory.scope.getFunctionParent();
      const late = together && order.get(outer.path.node) > order.get(factory.node);
      const found = [
        name === 'props' && 'is captured whole',
        late && outer.kind === 'var' && 'is captured before it is defined',
        ...inner.referencePaths.map(use => faultOfUse(file, outer, use)),
      ].find(Boolean);
      if (found) faults.push(`${file}: ${name} ${found}`);
    }
  }

  for (const [file, code] of sources) {
    if (!/'worklet'|react-native-(reanimated|gesture-handler)/.test(code)) continue;
    programOf(file).traverse({
      CallExpression: path => void (isFactory(path) && check(file, path)),
    });
  }
  return { faults, count };
}
