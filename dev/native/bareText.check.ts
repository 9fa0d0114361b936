import assert from 'node:assert/strict';
import { test } from 'node:test';
import ts from 'typescript';

const TEXT_FLAGS = [ts.TypeFlags.String, ts.TypeFlags.Number];

function createAppProgram(): ts.Program {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, '.');
  return ts.createProgram(fileNames, options);
}

/** Also true of `text && <View />`, whose type includes the falsy '' or 0. */
function isTextType(type: ts.Type): boolean {
  const members = type.isUnion() ? type.types : [type];
  // Only ReactNode, narrowed or not, includes bigint. Its values are unknown here.
  const isReactNode = members.some(member => member.flags === ts.TypeFlags.BigInt);
  return (
    !isReactNode && members.some(member => member.isLiteral() || TEXT_FLAGS.includes(member.flags))
  );
}

function isTextChild(child: ts.JsxChild, checker: ts.TypeChecker): boolean {
  if (ts.isJsxText(child)) {
    return !child.containsOnlyTriviaWhiteSpaces;
  }
  const expression = ts.isJsxExpression(child) ? child.expression : undefined;
  return expression !== undefined && isTextType(checker.getTypeAtLocation(expression));
}

function listBareText(node: ts.Node, checker: ts.TypeChecker): string[] {
  if (ts.isJsxElement(node) && node.openingElement.tagName.getText().endsWith('Text')) {
    return [];
  }
  const children = ts.isJsxElement(node) || ts.isJsxFragment(node) ? node.children : [];
  const findings = children
    .filter(child => isTextChild(child, checker))
    .map(child => `${node.getSourceFile().fileName}: ${child.getText().slice(0, 60)}`);
  node.forEachChild(child => void findings.push(...listBareText(child, checker)));
  return findings;
}

// A browser draws such text. React Native logs an error and drops it.
test('no string or number is rendered outside a Text', () => {
  const program = createAppProgram();
  const checker = program.getTypeChecker();
  const sourceFiles = program
    .getRootFileNames()
    .filter(fileName => fileName.endsWith('.tsx'))
    .flatMap(fileName => program.getSourceFile(fileName) ?? []);
  assert.notEqual(sourceFiles.length, 0);
  assert.deepEqual(
    sourceFiles.flatMap(file => listBareText(file, checker)),
    [],
  );
});
