import sansAsset from "@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf";
import serifAsset from "@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf";
import italicAsset from "@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf";
import monoAsset from "@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf";
import {
  loadData,
  Skia,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from "@shopify/react-native-skia";

export type FontFamily = "sans" | "serif" | "italic" | "mono";

export interface FilmFonts {
  typefaces: Record<FontFamily, SkTypeface>;
  provider: SkTypefaceFontProvider;
}

/** Letters that the fonts lack and that Unicode does not decompose. */
const SUBSTITUTES: Record<string, string> = {
  ʻ: "‘",
  ʼ: "’",
  ʿ: "‘",
  ʾ: "’",
  ə: "e",
  Ə: "E",
  ǃ: "!",
};

let loadedFonts: FilmFonts | null = null;

async function loadTypeface(asset: number): Promise<SkTypeface> {
  const typeface = await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error(`Could not decode the font asset ${asset}.`);
  return typeface;
}

/** Every film shares the result, so it is never disposed. */
export async function loadFilmFonts(): Promise<FilmFonts> {
  if (loadedFonts) return loadedFonts;
  const [sans, serif, italic, mono] = await Promise.all(
    [sansAsset, serifAsset, italicAsset, monoAsset].map(loadTypeface),
  );
  const typefaces = { sans, serif, italic, mono };
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, typeface] of Object.entries(typefaces))
    provider.registerFont(typeface, family);
  loadedFonts = { typefaces, provider };
  return loadedFonts;
}

/** Replaces each character that `typeface` lacks with the nearest that it has, or drops it. */
export function toSupportedText(typeface: SkTypeface, text: string): string {
  function toSupportedCharacter(character: string): string {
    const parts = character.normalize("NFD");
    // Accents are dropped from the last to the first, so "ế" becomes "ê" before it becomes "e".
    const candidates = [...parts].map((_, index) =>
      parts.slice(0, parts.length - index).normalize("NFC"),
    );
    const isSupported = (candidate: string): boolean =>
      typeface.getGlyphIDs(candidate).every((id) => id !== 0);
    return candidates.find(isSupported) ?? SUBSTITUTES[character] ?? "";
  }
  if (!typeface.getGlyphIDs(text).includes(0)) return text;
  return [...text.normalize("NFC")].map(toSupportedCharacter).join("");
}
