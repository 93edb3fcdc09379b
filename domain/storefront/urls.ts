export function getSiteUrl(baseUrl: string, slug: string): string {
  return `${baseUrl}/${slug}/`;
}

/** Relative to the site's URL. */
export function getProductPath(productId: string): string {
  return `parts/${productId}`;
}
