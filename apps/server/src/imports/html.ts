import { selectAll } from 'css-select';
import {
  DomHandler,
  isTag,
  isText,
  type AnyNode,
  type ChildNode,
  type Document,
  type Element,
} from 'domhandler';
import { Parser } from 'htmlparser2';
import { UnreadablePostError } from './import-error';

// Parsing takes quadratic time in the depth, and traversal is recursive. Browsers also stop at 512.
const MAX_DEPTH = 512;
const MAX_NODE_COUNT = 100_000;

const HEADING_TAG = /^h[1-6]$/;
const BLOCK_TAG =
  /^(address|article|blockquote|d[dlt]|div|figcaption|header|li|main|[ou]l|p|section|t[dhr])$/;
const NON_CONTENT_TAG =
  /^(aside|button|dialog|footer|head|iframe|nav|noscript|script|select|style|svg|template|title)$/;

class BoundedDomHandler extends DomHandler {
  private nodeCount = 0;

  protected override addNode(node: ChildNode): void {
    this.nodeCount += 1;
    if (this.tagStack.length > MAX_DEPTH || this.nodeCount > MAX_NODE_COUNT) {
      throw new UnreadablePostError();
    }
    super.addNode(node);
  }
}

export function parseHtml(html: string): Document {
  const handler = new BoundedDomHandler();
  new Parser(handler).end(html);
  return handler.root;
}

export function findElements(root: AnyNode, selector: string): Element[] {
  return selectAll<AnyNode, Element>(selector, root);
}

/** Returns what a reader sees in `nodes`: a line for each block, and "# " before each heading. */
export function getVisibleText(nodes: AnyNode[]): string {
  const chunks: string[] = [];
  for (const node of nodes) appendText(chunks, node, '\n');
  const lines = chunks.join('').split('\n').map(collapseWhitespace);
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** `lineBreak` is a space inside a heading, which stays on one line. */
function appendText(chunks: string[], node: AnyNode, lineBreak: string): void {
  if (isText(node)) chunks.push(node.data.replace(/[^\S ]+/g, ' '));
  if (!isTag(node) || NON_CONTENT_TAG.test(node.name)) return;

  const isHeading = HEADING_TAG.test(node.name);
  const isBlock = isHeading || BLOCK_TAG.test(node.name);
  if (isBlock || node.name === 'br') chunks.push(lineBreak);
  if (isHeading) chunks.push('# ');
  for (const child of node.children) appendText(chunks, child, isHeading ? ' ' : lineBreak);
  if (isBlock) chunks.push(lineBreak);
}

function collapseWhitespace(line: string): string {
  return line.replace(/ {2,}/g, ' ').trim();
}
