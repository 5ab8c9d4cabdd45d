/**
 * Countries whose place names are romanised, with marks that English omits ("Kandahār"), and
 * Vietnam, whose letters the app's fonts lack.
 */
const UNACCENTED_COUNTRIES = new Set(
  `AE AF AM BD BG BH BT BY CN CY DJ DZ EG ER ET GE GR IL IN IQ IR JO JP KG KH KP KR KW KZ LA LB LK
   LY MA MK MM MN MR MV NP OM PK PS QA RU SA SD SY TH TJ TN TW UA VN YE`.split(/\s+/),
);

export function toDisplayName(name: string, country: string): string {
  const displayName = name
    .replace(/[ʻʼʽʾʿ‘'`]/g, "’")
    .replace(/\s+/g, " ")
    .trim();
  if (!UNACCENTED_COUNTRIES.has(country)) return displayName.normalize("NFC");
  return displayName
    .normalize("NFD")
    .replace(/\p{M}|^’|’$/gu, "")
    .replace(/[ĐÐ]/g, "D")
    .replaceAll("đ", "d");
}
