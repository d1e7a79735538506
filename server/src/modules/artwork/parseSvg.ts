import { optimize, type CustomPlugin, type XastElement, type XastParent } from 'svgo';
import {
  assertWithinLimit,
  createInvalidSvgError,
  createUnsupportedFeatureError,
  SvgConversionError,
} from './svgConversionError';

export const MAX_SVG_LENGTH = 4_000_000;
const MAX_SELECTOR_MATCH_COUNT = 2_000_000;
export const MAX_ELEMENT_COUNT = 20_000;
export const MAX_NESTING_DEPTH = 64;

export interface ParsedSvg {
  root: XastElement;
  elementsById: Map<string, XastElement>;
}

export function getChildElements(parent: XastParent): XastElement[] {
  return parent.children.filter(child => child.type === 'element');
}

/** Illustrator declares entities for namespaces and styles, so they are bounded, not refused. */
function assertBoundedEntities(svgText: string): void {
  let longestValueLength = 0;
  for (const [, value = ''] of svgText.matchAll(/<!ENTITY\s+\S+\s+("[^"]*"|'[^']*')/g)) {
    if (value.includes('&')) {
      throw createUnsupportedFeatureError('nested XML entities');
    }
    longestValueLength = Math.max(longestValueLength, value.length);
  }
  const referenceCount = svgText.split('&').length - 1;
  assertWithinLimit(referenceCount * longestValueLength, MAX_SVG_LENGTH, 'characters');
}

function getTextContent(element: XastElement): string {
  return element.children
    .map(child => (child.type === 'text' || child.type === 'cdata' ? child.value : ''))
    .join('');
}

/** Parses `svgText`, moving style sheets and `style` attributes into presentation attributes. */
export function parseSvg(svgText: string): ParsedSvg {
  assertWithinLimit(svgText.length, MAX_SVG_LENGTH, 'characters');
  assertBoundedEntities(svgText);

  const elementsById = new Map<string, XastElement>();
  let root: XastElement | undefined;
  let depth = 0;
  let elementCount = 0;
  let selectorCount = 0;
  const indexElements: CustomPlugin = {
    name: 'indexElements',
    fn: () => ({
      element: {
        enter: element => {
          root ??= element;
          assertWithinLimit(++depth, MAX_NESTING_DEPTH, 'nesting levels');
          assertWithinLimit(++elementCount, MAX_ELEMENT_COUNT, 'elements');
          if (element.name === 'style') {
            selectorCount += getTextContent(element).split(/[,{]/).length;
          }
          assertWithinLimit(
            selectorCount * elementCount,
            MAX_SELECTOR_MATCH_COUNT,
            'pairs of CSS selector and element',
          );
          const { id } = element.attributes;
          if (id !== undefined && !elementsById.has(id)) {
            elementsById.set(id, element);
          }
        },
        exit: () => {
          depth--;
        },
      },
    }),
  };

  try {
    optimize(svgText, {
      plugins: [
        indexElements,
        { name: 'inlineStyles', params: { onlyMatchedOnce: false, removeMatchedSelectors: false } },
        'convertStyleToAttrs',
      ],
    });
  } catch (error) {
    throw error instanceof Error && !(error instanceof SvgConversionError)
      ? createInvalidSvgError(error.message)
      : error;
  }
  if (root?.name !== 'svg') {
    throw createInvalidSvgError('the root element is not <svg>');
  }
  return { root, elementsById };
}

/** Resolves `#id` or `url(#id)`. References to other files are never followed. */
export function resolveReference(svg: ParsedSvg, reference: string): XastElement {
  const id = /^(?:url\(\s*["']?)?#([^"')\s]+)/.exec(reference)?.[1];
  if (id === undefined) {
    throw createUnsupportedFeatureError('references to other files');
  }
  const element = svg.elementsById.get(id);
  if (!element) {
    throw createInvalidSvgError(`no element has the id "${id}"`);
  }
  return element;
}

export function getHref({ attributes }: XastElement): string | undefined {
  return attributes.href ?? attributes['xlink:href'];
}
