/** Maps a generated number to one of `elements`. Returns undefined when there is none. */
export function pickElement<Element>(elements: Element[], choice: number): Element | undefined {
  return elements[choice % elements.length];
}
