// A spreadsheet runs a cell that starts with = + - or @, and an apostrophe before it makes it text.
// Where the list separator is a semicolon, a cell also starts after each semicolon, quoted or not.
// A leading apostrophe is guarded too, so that removing the guards restores any text.
const CELL_START = "(^|[;\\t\\r\\n])";
const FORMULA_AHEAD = `(?=[\\s"]*['=+\\-@＝＋－＠])`;
const UNGUARDED_PATTERN = new RegExp(CELL_START + FORMULA_AHEAD, "g");
const GUARDED_PATTERN = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, "g");

export function addFormulaGuards(text: string): string {
  return text.replace(UNGUARDED_PATTERN, "$1'");
}

export function removeFormulaGuards(text: string): string {
  return text.replace(GUARDED_PATTERN, "$1");
}
