/** iOS hands a file over as a `file:` address, and Android as a `content:` one. */
export function isFileAddress(url: string): boolean {
  return /^(file|content):/i.test(url);
}
