import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { parseSync, transformSync, traverse, types, type NodePath } from "@babel/core";

type Binding = NonNullable<ReturnType<NodePath["scope"]["getBinding"]>>;
type Kind = "worklet" | "function" | "value";

/** Packages whose functions are meant for the UI thread. */
const WORKLET_PACKAGE = /^(react-native-(reanimated|worklets)|@shopify\/react-native-skia)$/;

const programByFile = new Map<string, NodePath<types.Program>>();

/** Compiles with the worklets plugin, which also finds the callbacks that need no directive. */
function compileModule(
  filename: string,
  source = readFileSync(filename, "utf8"),
): NodePath<types.Program> {
  const { code } = transformSync(source, {
    filename,
    configFile: false,
    presets: ["@babel/preset-typescript"],
    // React Compiler runs first, as in the app, and may move a callback out of its worklet.
    plugins: [
      "babel-plugin-react-compiler",
      ["react-native-worklets/plugin", { disableSourceMaps: true }],
    ],
  })!;
  const ast = parseSync(code!, { configFile: false, parserOpts: { plugins: ["jsx"] } })!;
  let program!: NodePath<types.Program>;
  traverse(ast, { Program: (nodePath) => void (program = nodePath) });
  return program;
}

/** The plugin replaces each worklet with a call of a factory, whose argument holds the captures. */
function isFactoryCall(node: types.Node | null | undefined): boolean {
  return (
    types.isCallExpression(node) &&
    types.isFunctionExpression(node.callee) &&
    !!node.callee.id?.name.endsWith("Factory")
  );
}

function resolveImport(importer: string, specifier: string): string | undefined {
  const basePath = specifier.startsWith("@/")
    ? path.resolve("src", specifier.slice(2))
    : path.resolve(importer, "..", specifier);
  return [".ts", ".tsx"].map((extension) => basePath + extension).find(existsSync);
}

function getKind(filename: string, binding: Binding): Kind {
  const { node, parent } = binding.path;
  if (types.isImportDeclaration(parent)) {
    if (WORKLET_PACKAGE.test(parent.source.value)) return "worklet";
    const importedFile = resolveImport(filename, parent.source.value);
    if (!importedFile || !types.isImportSpecifier(node) || !types.isIdentifier(node.imported))
      return "value";
    const program = programByFile.get(importedFile) ?? compileModule(importedFile);
    programByFile.set(importedFile, program);
    return getKind(importedFile, program.scope.getBinding(node.imported.name)!);
  }
  const definition = types.isVariableDeclarator(node) ? node.init : node;
  if (isFactoryCall(definition)) return "worklet";
  return types.isFunction(definition) && binding.kind !== "param" ? "function" : "value";
}

function isScheduledOnReactNative({ parent, key }: NodePath): boolean {
  return (
    key === 0 &&
    types.isCallExpression(parent) &&
    types.isIdentifier(parent.callee) &&
    /^(scheduleOnRN|runOnJS)$/.test(parent.callee.name)
  );
}

/** The plugin converts a gesture's callbacks even where `.runOnJS(true)` keeps them off the UI thread. */
function isJavaScriptGestureCallback(call: NodePath): boolean {
  let chain = call.parentPath!;
  while (chain.key === "object" && chain.parentPath?.key === "callee")
    chain = chain.parentPath.parentPath!;
  return chain.isCallExpression() && chain.toString().includes(".runOnJS(true)");
}

/**
 * The captures of the module's worklets that would fail on a phone's UI thread. In a browser and in
 * Jest everything runs on one thread, so nothing else reveals them.
 */
export function findUnsafeCaptures(filename: string, source?: string): string[] {
  const problems = new Set<string>();
  compileModule(filename, source).traverse({
    CallExpression(call) {
      if (!isFactoryCall(call.node) || isJavaScriptGestureCallback(call)) return;
      const factory = call.get("callee");
      for (const [name, parameter] of Object.entries(factory.scope.bindings)) {
        const binding = call.scope.getBinding(name);
        if (parameter.kind !== "param" || !binding) continue;
        const uses = parameter.referencePaths.filter(
          (use) => use.getFunctionParent() !== factory && !isScheduledOnReactNative(use),
        );
        const kind = getKind(filename, binding);
        const isCalled = uses.some((use) => use.key === "callee");
        if (kind !== "worklet" && (isCalled || (kind === "function" && uses.length > 0))) {
          problems.add(`${name} is not a worklet`);
        }
        // A worklet captures when it is defined, and its declaration is no longer hoisted.
        const isSameFunction = binding.scope.getFunctionParent() === call.scope.getFunctionParent();
        if (
          isSameFunction &&
          binding.kind !== "module" &&
          binding.path.node.start! > call.node.start!
        ) {
          problems.add(`${name} is captured before its definition`);
        }
      }
    },
  });
  return [...problems];
}
