export type Interpretation<Format, Value> = { format: Format; value: Value };

/** A cell whose meaning depends on the format. Without `format`, the user has to choose one. */
export type Ambiguity<Format, Value> = {
  text: string;
  interpretations: Interpretation<Format, Value>[];
  format: Format | undefined;
};

/** Reads a column that can be written in several formats, such as 01/02/2024 or 1.234, without guessing. */
export class ColumnReader<Format, Value> {
  private readonly interpretationsByText = new Map<string, Interpretation<Format, Value>[]>();
  /** The formats that fit every readable cell so far. */
  private possibleFormats: readonly Format[];
  /** The first ambiguous cell that `readCell` met. */
  ambiguity: Ambiguity<Format, Value> | undefined;

  constructor(
    private readonly formats: readonly Format[],
    private readonly parse: (text: string, format: Format) => Value | undefined,
    private readonly chosenFormat: Format | undefined,
  ) {
    this.possibleFormats = formats;
  }

  /** Call it for every cell before the first `readCell`, because any cell can rule out a format. */
  addCell(text: string): void {
    if (this.interpretationsByText.has(text)) return;
    const interpretations = this.formats.flatMap((format) => {
      const value = this.parse(text, format);
      return value === undefined ? [] : [{ format, value }];
    });
    this.interpretationsByText.set(text, interpretations);
    if (interpretations.length === 0) return;
    this.possibleFormats = this.possibleFormats.filter((format) =>
      interpretations.some((interpretation) => interpretation.format === format),
    );
  }

  readCell(text: string): { value: Value } | 'invalid' | 'ambiguous' {
    const interpretations = this.interpretationsByText.get(text) ?? [];
    const [first] = interpretations;
    if (!first) return 'invalid';
    if (interpretations.every(({ value }) => value === first.value)) return first;
    const format =
      this.chosenFormat ?? (this.possibleFormats.length === 1 ? this.possibleFormats[0] : undefined);
    this.ambiguity ??= { text, interpretations, format };
    return interpretations.find((interpretation) => interpretation.format === format) ?? 'ambiguous';
  }
}
