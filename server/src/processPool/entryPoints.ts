const IS_BUILT = !import.meta.url.endsWith('.ts');

export const NODE_ARGUMENTS = IS_BUILT ? ['--enable-source-maps'] : ['--import', 'tsx'];

/** Locates `src/<directory>/<name>.ts`, or its output: the build puts every one in one directory. */
export function getEntryPointUrl(directory: string, name: string): URL {
  return new URL(IS_BUILT ? `${name}.js` : `../${directory}/${name}.ts`, import.meta.url);
}
