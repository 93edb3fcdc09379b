/** Drops letter case, accents, spaces, punctuation and full-width forms: "1K0 615-301" becomes "1k0615301". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
