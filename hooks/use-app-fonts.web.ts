/** public/index.html declares the fonts, so the browser fetches them while the script still loads. */
export function useAppFonts(): boolean {
  return true;
}
