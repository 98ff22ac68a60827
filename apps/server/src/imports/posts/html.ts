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
import { UnreadablePostError } from './post-reader';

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
  return renderNodes(nodes)
    .split('\n')
    .map(collapseWhitespace)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function renderNodes(nodes: AnyNode[]): string {
  return nodes.map(renderNode).join('');
}

function renderNode(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/\s+/g, ' ');
  if (!isTag(node) || NON_CONTENT_TAG.test(node.name)) return '';
  if (node.name === 'br') return '\n';

  const text = renderNodes(node.children);
  if (HEADING_TAG.test(node.name)) return `\n# ${text.replaceAll('\n', ' ')}\n`;
  return BLOCK_TAG.test(node.name) ? `\n${text}\n` : text;
}

function collapseWhitespace(line: string): string {
  return line.replace(/ {2,}/g, ' ').trim();
}
