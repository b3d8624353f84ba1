import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import ts from 'typescript';

const NOT_PRODUCT = /^(node_modules|translation|testing|ios|android)$|\.test\./;

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, {withFileTypes: true})
    .filter(entry => !NOT_PRODUCT.test(entry.name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(path) : [path];
    })
    .filter(path => /\.tsx?$/.test(path));
}

/** Every syntax node of the product's code, tests and texts left out. */
export function productNodes(): ts.Node[] {
  const nodes: ts.Node[] = [];
  function visit(node: ts.Node): void {
    nodes.push(node);
    node.forEachChild(visit);
  }
  for (const path of ['app', 'domain', 'server'].flatMap(sourceFiles)) {
    const code = readFileSync(path, 'utf8');
    visit(ts.createSourceFile(path, code, ts.ScriptTarget.Latest));
  }
  return nodes;
}

/** A key is used if it is written out, or a template builds it from words in the code. */
export function keyUseTest(nodes: ts.Node[]): (key: string) => boolean {
  const words = new Set<string>();
  const templates: RegExp[] = [];
  for (const node of nodes) {
    if (ts.isStringLiteralLike(node)) {
      words.add(node.text);
    } else if (
      ts.isObjectLiteralElement(node) ||
      ts.isPropertySignature(node)
    ) {
      words.add(node.name && ts.isIdentifier(node.name) ? node.name.text : '');
    } else if (ts.isTemplateExpression(node)) {
      const parts = [
        node.head,
        ...node.templateSpans.map(span => span.literal),
      ];
      const shape = parts.map(part => part.text).join('*');
      if (/^[\w*]+(\.[\w*]+)+$/.test(shape) && /\w/.test(shape)) {
        const pattern = shape.replaceAll('.', '\\.').replaceAll('*', '(\\w+)');
        templates.push(new RegExp(`^${pattern}$`));
      }
    }
  }
  return key =>
    words.has(key) ||
    templates.some(template =>
      template
        .exec(key)
        ?.slice(1)
        .every(word => words.has(word)),
    );
}

/** The functions that take a validation key, and at which argument. */
const KEY_ARGUMENT = new Map([
  ['CellProblem', 0],
  ['invalidField', 1],
  ['refine', 1],
  ['regex', 1],
  ['report', 1],
  ['readChoice', 2],
  ['problemAt', 3],
]);

function validationKeyIn(node: ts.Node): ts.Node | undefined {
  if (ts.isPropertyAssignment(node) && ts.isIdentifier(node.name)) {
    return ['message', 'error'].includes(node.name.text)
      ? node.initializer
      : undefined;
  }
  if (ts.isCallExpression(node) || ts.isNewExpression(node)) {
    const callee = ts.isPropertyAccessExpression(node.expression)
      ? node.expression.name
      : node.expression;
    const position = ts.isIdentifier(callee)
      ? KEY_ARGUMENT.get(callee.text)
      : undefined;
    return position === undefined ? undefined : node.arguments?.[position];
  }
  return undefined;
}

function choicesOf(node: ts.Node | undefined): string[] {
  if (node && ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(choicesOf);
  }
  return node && ts.isStringLiteral(node) ? [node.text] : [];
}

/** The camel-case keys that schemas, routes and imports give for a bad value. */
export function validationKeys(nodes: ts.Node[]): string[] {
  const messages = nodes.map(validationKeyIn).flatMap(choicesOf);
  return [...new Set(messages)].filter(message =>
    /^[a-z][a-zA-Z\d]*$/.test(message),
  );
}
