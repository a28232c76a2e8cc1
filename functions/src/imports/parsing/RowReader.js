import { captureDomainError } from "../../../../domain/captureDomainError.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { nameSchema, parseInput } from "../../../../domain/fieldSchemas.js";
import { isBlank } from "./cells.js";

/** Reads one row's cells by field. Its errors have the `field` and the `value` in their details. */
export class RowReader {
  constructor(columnsByField, cells) {
    this.columnsByField = columnsByField;
    this.cells = cells;
  }

  listColumns(field) {
    return this.columnsByField.get(field) ?? [];
  }

  parseValue(field, cell, parse) {
    const { value, error } = captureDomainError(() => parse(cell));
    if (!error) return value;
    throw new DomainError(error.code, error.message, { field, value: String(cell) });
  }

  /** Returns `parse(cell)`, or null when `column` is undefined or its cell is blank. */
  readColumn(column, parse = String) {
    const cell = this.cells[column?.index] ?? "";
    return isBlank(cell) ? null : this.parseValue(column.field, cell, parse);
  }

  /** Reads the first of `field`'s cells that is not blank. */
  readField(field, parse) {
    const column = this.listColumns(field).find((other) => this.readColumn(other) !== null);
    return this.readColumn(column, parse);
  }

  /** Joins the cells of `field`, such as a first and a last name, and parses them with `schema`. */
  readText(field, schema) {
    const parts = this.listColumns(field).map((column) => this.readColumn(column) ?? "");
    return this.parseValue(field, parts.join(" ").trim(), (text) => parseInput(schema, text));
  }

  readName() {
    return this.readText("name", nameSchema);
  }

  /** Adds up the cells of `field`. */
  readSum(field, parse) {
    return this.listColumns(field).reduce(
      (sum, column) => sum + (this.readColumn(column, parse) ?? 0),
      0,
    );
  }
}

export function assertFieldPresent(field, value) {
  if (value === null) throw new DomainError("field/required", `field ${field} is blank`, { field });
}
