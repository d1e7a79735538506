/** Returns the element with `id`, which must be an instance of `elementType`. */
export function getElement<Element extends HTMLElement>(
  id: string,
  elementType: new () => Element,
): Element {
  const element = document.getElementById(id);
  if (!(element instanceof elementType)) {
    throw new Error(`Element #${id} is not an instance of ${elementType.name}`);
  }
  return element;
}
